import { getButton, openTab } from './shell';

const waitForHeading = (page, name) =>
  page.getByRole('heading', { name, exact: true }).waitFor();

export const getTextField = (page, name) =>
  page.getByRole('textbox', { name, exact: true });

export const getWorkOrderCard = (page, title) =>
  page.getByRole('button', { name: title });

export const selectFilter = (page, label) =>
  page.getByRole('tab', { name: new RegExp(`^${label}.* \\d`) }).click();

export const openWorkOrderList = async page => {
  await openTab(page, 'Work Orders');
  await selectFilter(page, 'All');
};

export const openWorkOrder = async (page, title) => {
  await openWorkOrderList(page);
  await getWorkOrderCard(page, title).click();
  await waitForHeading(page, title);
};

export const createWorkOrder = async (
  page,
  { title, accountName = 'Lakeview High School' },
) => {
  await openTab(page, 'Work Orders');
  await getButton(page, 'New work order').click();
  await getTextField(page, 'Title').fill(title);
  await getButton(page, /^Account,/).click();
  await page.getByRole('radio', { name: accountName }).click();
  await getButton(page, 'Save').click();
  await waitForHeading(page, title);
};

export const addComment = async (page, body) => {
  await getTextField(page, 'Add comment').fill(body);
  await getButton(page, 'Send comment').click();
  await page
    .getByRole('button', { name: 'Send comment', disabled: true })
    .waitFor();
};

export const closeWorkOrder = async (page, resolution) => {
  await getButton(page, 'Close').click();
  await getTextField(page, 'Resolution').fill(resolution);
  await getButton(page, 'Close work order').click();
  await waitForHeading(page, 'Resolution');
};
