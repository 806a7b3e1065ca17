import { screen, waitFor, within } from '@testing-library/react-native';
import moment from 'moment';
import { TAB_ROLE } from '../../../src/Components/tabRole';
import { getCalendarDate } from '../../../src/Utils/formatDate';
import { returnToForeground } from '../../support/appState';
import { fillField, openTab, pressButton } from '../../support/shellSteps';
import {
  closeWorkOrder,
  openWorkOrderList,
  selectFilter,
  showWorkOrderOffline,
  signInWithWorkOrders,
  WORK_ORDER_TITLE,
} from '../../support/workOrderSteps';

const search = text => fillField('Search title, number or account', text);

const expectListedTitles = expectedTitles =>
  waitFor(() => {
    const titles = screen
      .queryAllByText(/^Fix /)
      .map(title => title.props.children);
    expect(titles).toEqual(expectedTitles);
  });

const findCard = async title =>
  within(await screen.findByRole('button', { name: title }));

test("opens on the orders of the user and of the user's group", async () => {
  await signInWithWorkOrders([
    { title: 'Fix my tap', assigneeUsername: 'technician' },
    { title: 'Fix our drain', assigneeGroupName: 'Plumbing' },
    { title: 'Fix their lamp', assigneeGroupName: 'Electrical' },
  ]);

  await openTab('Work Orders');

  await expectListedTitles(['Fix my tap', 'Fix our drain']);
});

test('shows a count on each filter', async () => {
  await signInWithWorkOrders([{ assigneeUsername: 'technician' }, {}]);

  await openTab('Work Orders');

  for (const name of [
    'Assigned to me 1',
    'Open 2',
    'In progress 0',
    'Completed (not synced) 0',
    'All 2',
  ]) {
    expect(await screen.findByRole(TAB_ROLE, { name })).toBeOnTheScreen();
  }
});

test('sorts by priority, then by due date with undated orders last', async () => {
  await signInWithWorkOrders([
    { title: 'Fix undated' },
    { title: 'Fix later', dueDate: getCalendarDate(9) },
    { title: 'Fix sooner', dueDate: getCalendarDate(2) },
    { title: 'Fix urgent', priority: 'urgent' },
  ]);

  await openWorkOrderList();

  await expectListedTitles([
    'Fix urgent',
    'Fix sooner',
    'Fix later',
    'Fix undated',
  ]);
});

test('shows the priority, status, account, due date and assignee on a card', async () => {
  await signInWithWorkOrders([
    {
      priority: 'urgent',
      dueDate: getCalendarDate(-2),
      assigneeGroupName: 'Plumbing',
    },
  ]);

  await openTab('Work Orders');

  const card = await findCard(WORK_ORDER_TITLE);
  for (const text of [
    'Urgent',
    'Open',
    'Lakeview High School',
    '2 days overdue',
  ]) {
    expect(card.getByText(text)).toBeOnTheScreen();
  }
  expect(card.getByLabelText('Assigned to Plumbing (group)')).toBeOnTheScreen();
});

test('updates the due labels when the app returns on the next day', async () => {
  await signInWithWorkOrders([{ dueDate: getCalendarDate() }]);
  await openWorkOrderList();
  await screen.findByText('Due today');
  const tomorrow = moment().add(1, 'day').valueOf();
  jest.spyOn(moment, 'now').mockReturnValue(tomorrow);

  await returnToForeground();

  expect(screen.getByText('1 day overdue')).toBeOnTheScreen();
  moment.now.mockRestore();
});

test('narrows the list to the search text', async () => {
  await signInWithWorkOrders([
    { title: 'Fix the tap' },
    { title: 'Fix the café door' },
  ]);
  await openWorkOrderList();

  await search('CAFE');

  await expectListedTitles(['Fix the café door']);
});

test('says when nothing matches the search', async () => {
  await signInWithWorkOrders([{}]);
  await openWorkOrderList();

  await search('elevator');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test('Clear search lists the orders again', async () => {
  await signInWithWorkOrders([{ title: 'Fix the tap' }]);
  await openWorkOrderList();
  await search('elevator');

  await pressButton('Clear search');

  await expectListedTitles(['Fix the tap']);
});

test('offers the matches that the filter hides', async () => {
  await signInWithWorkOrders([
    { title: 'Fix the lamp' },
    { title: 'Fix the tap' },
  ]);
  await openTab('Work Orders');
  await search('lamp');
  await screen.findByText('Your search found 1 other work order.');

  await pressButton('Show all');

  await expectListedTitles(['Fix the lamp']);
});

test('says when the site has no work orders', async () => {
  await signInWithWorkOrders([]);

  await openTab('Work Orders');

  expect(await screen.findByText('No work orders yet')).toBeOnTheScreen();
});

test('lists an order that was closed offline as completed and not synced', async () => {
  await showWorkOrderOffline();
  await closeWorkOrder('Replaced the washer.');
  await pressButton('Back');

  await selectFilter('Completed');

  const card = await findCard(WORK_ORDER_TITLE);
  expect(card.getByText('Completed')).toBeOnTheScreen();
  expect(card.getByText('Not synced')).toBeOnTheScreen();
});
