export const PRIORITIES = ['low', 'normal', 'high', 'urgent'];

const UNDATED_SORT_VALUE = '9999-99-99';

/** An unfinished order can be edited and closed. */
export const isUnfinished = status =>
  status === 'open' || status === 'inProgress';

export const canStart = status => status === 'open';

/** Sorts as text: urgent first, then the earliest due date with undated last, then the oldest. */
export const buildSortKey = ({ priority, dueDate, createdAt }) => {
  const priorityRank = PRIORITIES.length - PRIORITIES.indexOf(priority);
  return `${priorityRank} ${dueDate ?? UNDATED_SORT_VALUE} ${createdAt}`;
};
