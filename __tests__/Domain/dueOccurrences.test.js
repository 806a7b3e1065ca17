import { findDueOccurrences } from '../../src/Domain/dueOccurrences';

const formatDay = day => `2027-01-${String(day).padStart(2, '0')}`;

const buildOccurrence = (day, values) => ({
  scheduleId: 'schedule',
  accountId: 'account',
  dueDate: formatDay(day),
  isCompleted: false,
  ...values,
});

const TODAY = formatDay(20);

test.each([
  [19, 'overdue'],
  [20, 'dueToday'],
  [21, 'dueSoon'],
])('on day 20, an occurrence of day %i is %s', (day, urgency) => {
  expect(findDueOccurrences([buildOccurrence(day)], TODAY)).toMatchObject([
    { urgency, missedCount: 0 },
  ]);
});

test('30 missed days of a daily schedule become one occurrence, due today', () => {
  const occurrences = Array.from({ length: 31 }, (_, index) =>
    buildOccurrence(index + 1),
  );

  expect(findDueOccurrences(occurrences, formatDay(31))).toMatchObject([
    { urgency: 'dueToday', missedCount: 30 },
  ]);
});

test('an overdue occurrence hides the upcoming one of its series', () => {
  const occurrences = [buildOccurrence(15), buildOccurrence(22)];

  expect(findDueOccurrences(occurrences, TODAY)).toMatchObject([
    { dueDate: formatDay(15) },
  ]);
});

test('a completed occurrence supersedes the missed ones before it', () => {
  const occurrences = [
    buildOccurrence(19),
    buildOccurrence(20, { isCompleted: true }),
    buildOccurrence(21),
    buildOccurrence(22),
  ];

  expect(findDueOccurrences(occurrences, TODAY)).toMatchObject([
    { dueDate: formatDay(21), missedCount: 0 },
  ]);
});

test('a series with nothing open has no due occurrence', () => {
  expect(
    findDueOccurrences([buildOccurrence(20, { isCompleted: true })], TODAY),
  ).toEqual([]);
});

test('each account has its own occurrence, earliest first', () => {
  const occurrences = [
    buildOccurrence(1, { accountId: 'north' }),
    buildOccurrence(10, { accountId: 'south' }),
    buildOccurrence(20, { accountId: 'north' }),
  ];

  expect(findDueOccurrences(occurrences, TODAY)).toMatchObject([
    { accountId: 'south' },
    { accountId: 'north' },
  ]);
});
