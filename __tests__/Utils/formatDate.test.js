import {
  describeDueDate,
  formatDate,
  formatDateTime,
  formatTimeAgo,
  getCalendarDate,
} from '../../src/Utils/formatDate';

const toInstant = localTime => new Date(localTime).toISOString();

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-09T14:30') });
});

afterEach(() => {
  jest.useRealTimers();
});

test('formatDate omits the current year', () => {
  expect(formatDate('2027-01-14')).toBe('Jan 14');
});

test('formatDate includes any other year', () => {
  expect(formatDate('2026-12-31')).toBe('Dec 31, 2026');
});

test('getCalendarDate adds the offset across a month boundary', () => {
  expect(getCalendarDate(23)).toBe('2027-02-01');
});

test.each([
  ['2027-01-09T08:52', 'Today, 8:52 AM'],
  ['2027-01-08T23:59', 'Yesterday, 11:59 PM'],
  ['2027-01-05T15:10', 'Jan 5, 3:10 PM'],
])('formatDateTime shows %s as "%s"', (localTime, expectedText) => {
  expect(formatDateTime(toInstant(localTime))).toBe(expectedText);
});

test.each([
  ['2027-01-09T14:35', 'just now'],
  ['2027-01-09T14:30', 'just now'],
  ['2027-01-09T14:25', '5 min ago'],
  ['2027-01-09T12:00', '2 h ago'],
  ['2027-01-08T22:00', 'yesterday'],
  ['2027-01-05T09:00', 'Jan 5'],
])('formatTimeAgo shows %s as "%s"', (localTime, expectedText) => {
  expect(formatTimeAgo(toInstant(localTime))).toBe(expectedText);
});

test.each([
  ['2027-01-07', '2 days overdue', 'error'],
  ['2027-01-08', '1 day overdue', 'error'],
  ['2027-01-09', 'Due today', 'warning'],
  ['2027-01-10', 'Due tomorrow', 'textSecondary'],
  ['2027-01-14', 'Due Jan 14', 'textSecondary'],
])('describeDueDate labels %s as "%s"', (dueDate, label, color) => {
  expect(describeDueDate(dueDate)).toEqual({ label, color });
});
