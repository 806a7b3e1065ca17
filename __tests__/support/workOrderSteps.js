import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { setConnected } from './renderApp';
import { fillField, openTab, pressButton, showHome } from './shellSteps';

export const WORK_ORDER_TITLE = 'Leaking tap in the kitchen';

const waitForDetail = title => screen.findByRole('heading', { name: title });

export const chooseOption = async name => {
  await userEvent.press(await screen.findByRole('radio', { name }));
};

export const selectFilter = label => openTab(new RegExp(`^${label}.* \\d+$`));

export const openWorkOrderList = async () => {
  await openTab('Work Orders');
  await selectFilter('All');
};

export const openWorkOrder = async title => {
  await openWorkOrderList();
  await userEvent.press(await screen.findByText(title));
  await waitForDetail(title);
};

export const chooseAccount = async accountName => {
  await pressButton(/^Account,/);
  await chooseOption(accountName);
};

export const fillNewWorkOrder = async ({
  title,
  accountName = 'Lakeview High School',
}) => {
  await openTab('Work Orders');
  await pressButton('New work order');
  await fillField('Title', title);
  await chooseAccount(accountName);
};

export const createWorkOrder = async values => {
  await fillNewWorkOrder(values);
  await pressButton('Save');
  await waitForDetail(values.title);
};

export const addComment = async body => {
  await fillField('Add comment', body);
  await pressButton('Send comment');
  await screen.findByText(body);
};

export const closeWorkOrder = async resolution => {
  await pressButton('Close');
  await fillField('Resolution', resolution);
  await pressButton('Close work order');
  await screen.findByRole('heading', { name: 'Resolution' });
};

/** Signs the technician in to a new site that has `workOrders`. */
export const signInWithWorkOrders = workOrders =>
  showHome({ workOrders }, 'technician');

/** Shows the detail of a new site's only work order, which has `values`. */
export const showWorkOrder = async values => {
  const { site, platform } = await signInWithWorkOrders([
    { title: WORK_ORDER_TITLE, ...values },
  ]);
  await openWorkOrder(WORK_ORDER_TITLE);
  return { site, platform, workOrderId: site.workOrders[0].id };
};

export const showWorkOrderOffline = async values => {
  const context = await showWorkOrder(values);
  await setConnected(context.platform, false);
  return context;
};

/** Waits until the only work order on `site` has `expectedFields`. */
export const expectSiteWorkOrder = (site, expectedFields) =>
  waitFor(async () => {
    const { workOrders } = await site.getState();
    expect(workOrders).toMatchObject([expectedFields]);
  });
