import { fireEvent, screen } from '@testing-library/react-native';
import { TAB_ROLE } from '../../../src/Components/tabRole';
import { getCalendarDate } from '../../../src/Utils/formatDate';
import { setConnected } from '../../support/renderApp';
import { fillField, pressButton } from '../../support/shellSteps';
import {
  chooseAccount,
  chooseOption,
  createWorkOrder,
  expectSiteWorkOrder,
  fillNewWorkOrder,
  openWorkOrderList,
  showWorkOrder,
  showWorkOrderOffline,
  signInWithWorkOrders,
  WORK_ORDER_TITLE,
} from '../../support/workOrderSteps';

const NEW_TITLE = 'Replace the exit sign';

const openEditForm = async values => {
  const context = await showWorkOrder(values);
  await pressButton('Edit');
  return context;
};

describe('a new order', () => {
  test('is saved offline and shown as not synced', async () => {
    const { platform } = await signInWithWorkOrders([]);
    await setConnected(platform, false);

    await createWorkOrder({ title: NEW_TITLE });

    expect(screen.getByText('Not synced')).toBeOnTheScreen();
  });

  test('says which filter lists it', async () => {
    await signInWithWorkOrders([]);

    await createWorkOrder({ title: NEW_TITLE });

    expect(screen.getByText(/listed under Open/)).toBeOnTheScreen();
  });

  test('is not hidden by an earlier search', async () => {
    await signInWithWorkOrders([]);
    await openWorkOrderList();
    await fillField('Search title, number or account', 'elevator');

    await createWorkOrder({ title: NEW_TITLE });
    await pressButton('Back');

    expect(
      await screen.findByRole('button', { name: NEW_TITLE }),
    ).toBeOnTheScreen();
  });

  test('reaches the site with every field', async () => {
    const { site } = await signInWithWorkOrders([]);
    await fillNewWorkOrder({
      title: NEW_TITLE,
      accountName: site.accounts[1].name,
    });
    await fillField('Description', 'Over the east door.');
    await chooseOption('High');
    await pressButton(/^Due date,/);
    await pressButton('Next week');
    await pressButton(/^Assigned to,/);
    await chooseOption(site.groups[1].name);

    await pressButton('Save');

    await expectSiteWorkOrder(site, {
      title: NEW_TITLE,
      description: 'Over the east door.',
      accountId: site.accounts[1].id,
      priority: 'high',
      dueDate: getCalendarDate(7),
      assigneeGroupId: site.groups[1].id,
    });
  });

  test('needs a title and an account', async () => {
    await signInWithWorkOrders([]);
    await openWorkOrderList();
    await pressButton('New work order');

    await pressButton('Save');

    expect(
      await screen.findByText('Enter a title of at least 3 characters.'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('Choose the account where the work is needed.'),
    ).toBeOnTheScreen();
  });

  test('is created once by a double tap', async () => {
    await signInWithWorkOrders([]);
    await fillNewWorkOrder({ title: NEW_TITLE });
    const saveButton = await screen.findByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await screen.findByRole('heading', { name: NEW_TITLE });
    await pressButton('Back');
    expect(
      await screen.findByRole(TAB_ROLE, { name: 'All 1' }),
    ).toBeOnTheScreen();
  });
});

test.each([
  ['Title', 121, 'Remove 1 character. The limit is 120.'],
  ['Description', 5002, 'Remove 2 characters. The limit is 5,000.'],
])(
  'refuses a %s of %i characters',
  async (label, characterCount, expectedMessage) => {
    await openEditForm();
    await fillField(label, 'a'.repeat(characterCount));

    await pressButton('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  },
);

test('shows an offline edit on the detail screen', async () => {
  await showWorkOrderOffline();
  await pressButton('Edit');
  await chooseAccount('Cedar Park Elementary');

  await pressButton('Save');

  expect(await screen.findByText('18 Cedar Lane')).toBeOnTheScreen();
});

test('clears the due date and the assignee', async () => {
  const { site } = await openEditForm({
    dueDate: '2030-03-15',
    assigneeUsername: 'technician',
  });
  await pressButton('Clear due date');
  await pressButton('Clear assigned to');

  await pressButton('Save');

  await expectSiteWorkOrder(site, { dueDate: null, assigneeResourceId: null });
});

test('searches the assignee sheet', async () => {
  await openEditForm();
  await pressButton(/^Assigned to,/);

  await fillField('Search people and groups', 'superv');

  expect(await screen.findByRole('radio')).toHaveTextContent(/Site Supervisor/);
});

test('a failed save keeps the form', async () => {
  const { platform } = await openEditForm();
  await fillField('Title', NEW_TITLE);
  platform.database.setDiskFull(true);

  await pressButton('Save');

  expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(NEW_TITLE);
});

describe('leaving with unsaved changes', () => {
  beforeEach(async () => {
    await openEditForm();
    await fillField('Title', NEW_TITLE);
    await pressButton('Cancel');
  });

  test('Keep editing keeps the text', async () => {
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(NEW_TITLE);
  });

  test('Discard returns to the unchanged order', async () => {
    await pressButton('Discard');

    expect(
      await screen.findByRole('heading', { name: WORK_ORDER_TITLE }),
    ).toBeOnTheScreen();
  });
});
