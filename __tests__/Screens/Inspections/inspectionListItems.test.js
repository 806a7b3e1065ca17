import { buildListItems } from '../../../src/Screens/Inspections/List/inspectionListItems';

const buildGroups = urgencies => ({
  due: urgencies.map((urgency, id) => ({ id, urgency })),
  drafts: [],
  completed: [],
  synced: [],
});

const describeItems = items => items.map(item => item.title ?? item.type);

test('the Due filter groups occurrences by urgency', () => {
  const items = buildListItems(
    buildGroups(['overdue', 'dueToday', 'dueSoon']),
    'due',
  );

  expect(describeItems(items)).toEqual([
    'Overdue',
    'occurrence',
    'Due today',
    'occurrence',
    'Due soon',
    'occurrence',
  ]);
});

test('the default filter shows three occurrences and a link to the rest', () => {
  const items = buildListItems(
    buildGroups(Array(5).fill('overdue')),
    'notSynced',
  );

  expect(describeItems(items)).toEqual([
    'Scheduled',
    'occurrence',
    'occurrence',
    'occurrence',
    'showAllDue',
  ]);
});
