import moment from 'moment';
import { formatCount } from './formatNumber';

// moment parses a date without a time as local midnight, so a calendar date shows the same day in every time zone.

export const getCalendarDate = (dayOffset = 0) =>
  moment().add(dayOffset, 'days').format('YYYY-MM-DD');

export const getDaysUntil = date =>
  moment(date).startOf('day').diff(moment().startOf('day'), 'days');

export const formatDate = date =>
  moment(date).format(moment().isSame(date, 'year') ? 'MMM D' : 'MMM D, YYYY');

export const formatTime = instant => moment(instant).format('h:mm A');

const RELATIVE_DAY_NAMES = { 0: 'Today', [-1]: 'Yesterday' };

export const formatDay = date =>
  RELATIVE_DAY_NAMES[getDaysUntil(date)] ?? formatDate(date);

export const formatDayInSentence = date =>
  RELATIVE_DAY_NAMES[getDaysUntil(date)]?.toLowerCase() ?? formatDate(date);

export const formatDateTime = instant =>
  `${formatDay(instant)}, ${formatTime(instant)}`;

export const formatTimeAgo = instant => {
  const elapsedMinutes = moment().diff(instant, 'minutes');
  if (elapsedMinutes < 1) {
    return 'just now';
  }
  if (elapsedMinutes < 60) {
    return `${elapsedMinutes} min ago`;
  }
  return getDaysUntil(instant) === 0
    ? `${Math.floor(elapsedMinutes / 60)} h ago`
    : formatDayInSentence(instant);
};

/** Returns the label of `dueDate` and the palette key to show it in. */
export const describeDueDate = dueDate => {
  const daysUntilDue = getDaysUntil(dueDate);
  if (daysUntilDue < 0) {
    return {
      label: `${formatCount(-daysUntilDue, 'day')} overdue`,
      color: 'error',
    };
  }
  if (daysUntilDue === 0) {
    return { label: 'Due today', color: 'warning' };
  }
  return {
    label: daysUntilDue === 1 ? 'Due tomorrow' : `Due ${formatDate(dueDate)}`,
    color: 'textSecondary',
  };
};
