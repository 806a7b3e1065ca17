import { screen } from '@testing-library/react-native';
import { TAB_ROLE } from '../../../src/Components/tabRole';
import { restartApp } from '../../support/renderApp';
import { fillField, pressButton } from '../../support/shellSteps';
import {
  expectSiteWorkOrder,
  openWorkOrder,
  showWorkOrder,
  WORK_ORDER_TITLE,
} from '../../support/workOrderSteps';

const USER_TEXT = 'The trap is cracked.';
const SITE_TEXT = 'The washer is worn.';
const NOTICE_TITLE = 'Changed on the site';

const typeDescription = async () => {
  const context = await showWorkOrder();
  await pressButton('Edit');
  await fillField('Description', USER_TEXT);
  return context;
};

const downloadChangesDuringEdit = async siteChanges => {
  const context = await typeDescription();
  await context.site.editWorkOrder(context.workOrderId, siteChanges);
  await screen.findByText('Someone else changed this work order');
  return context;
};

const createDescriptionConflict = async () => {
  const context = await downloadChangesDuringEdit({ description: SITE_TEXT });
  await pressButton('Save');
  await screen.findByText(NOTICE_TITLE);
  return context;
};

test('a download does not reset the open form', async () => {
  await downloadChangesDuringEdit({ description: SITE_TEXT });

  expect(screen.getByLabelText('Description')).toHaveDisplayValue(USER_TEXT);
});

test('saving does not undo a downloaded field that the user did not edit', async () => {
  const { site } = await downloadChangesDuringEdit({ priority: 'urgent' });
  await fillField('Title', 'Cracked trap');

  await pressButton('Save');

  await expectSiteWorkOrder(site, {
    title: 'Cracked trap',
    priority: 'urgent',
  });
});

test("the notice shows the site's value beside the user's", async () => {
  await createDescriptionConflict();

  expect(screen.getByLabelText(`On the site: ${SITE_TEXT}`)).toBeOnTheScreen();
  expect(screen.getByLabelText(`Yours: ${USER_TEXT}`)).toBeOnTheScreen();
});

test('the Sync tab is marked while a notice waits', async () => {
  await createDescriptionConflict();

  await pressButton('Back');

  expect(
    await screen.findByRole(TAB_ROLE, { name: 'Sync, needs attention' }),
  ).toBeOnTheScreen();
});

test('the notice survives a restart', async () => {
  const { platform } = await createDescriptionConflict();

  await restartApp(platform);
  await openWorkOrder(WORK_ORDER_TITLE);

  expect(await screen.findByLabelText(`Yours: ${USER_TEXT}`)).toBeOnTheScreen();
});

test("Apply mine sends the user's value again", async () => {
  const { site } = await createDescriptionConflict();

  await pressButton('Apply mine');

  await expectSiteWorkOrder(site, { description: USER_TEXT });
});

test("a confirmed Dismiss leaves only the site's value", async () => {
  await createDescriptionConflict();

  await pressButton('Dismiss');
  await pressButton('Discard');

  await screen.findByRole('heading', { name: WORK_ORDER_TITLE });
  expect(screen.queryByText(USER_TEXT)).not.toBeOnTheScreen();
  expect(screen.getByText(SITE_TEXT)).toBeOnTheScreen();
});

describe('when a sync closes the order under an open form', () => {
  const closeOnSite = async ({ site, workOrderId }) => {
    await site.closeWorkOrder(workOrderId, SITE_TEXT);
    await screen.findByText('Someone else closed this work order');
  };

  test('a typed description is kept in the notice', async () => {
    await closeOnSite(await typeDescription());

    await pressButton('Save');

    expect(
      await screen.findByLabelText(`Yours: ${USER_TEXT}`),
    ).toBeOnTheScreen();
  });

  test('a typed resolution reaches the site as a comment', async () => {
    const context = await showWorkOrder();
    await pressButton('Close');
    await fillField('Resolution', USER_TEXT);
    await closeOnSite(context);

    await pressButton('Close work order');

    await screen.findByText('Yours was added as a comment.');
    const { comments } = await context.site.getState();
    expect(comments).toMatchObject([
      { body: expect.stringContaining(USER_TEXT) },
    ]);
  });
});
