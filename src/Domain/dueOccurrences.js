export const DUE_SOON_DAY_COUNT = 7;

/** A series is the occurrences of one schedule at one account. */
const groupIntoSeries = occurrences => {
  const seriesByKey = new Map();
  for (const occurrence of occurrences) {
    const key = `${occurrence.scheduleId}/${occurrence.accountId}`;
    if (!seriesByKey.has(key)) {
      seriesByKey.set(key, []);
    }
    seriesByKey.get(key).push(occurrence);
  }
  return [...seriesByKey.values()];
};

const getUrgency = (dueDate, today) => {
  if (dueDate === today) {
    return 'dueToday';
  }
  return dueDate < today ? 'overdue' : 'dueSoon';
};

const findCurrentOccurrence = (series, today) => {
  // A completed occurrence supersedes those that were missed before it.
  const openOccurrences = series.slice(
    series.findLastIndex(occurrence => occurrence.isCompleted) + 1,
  );
  const dueCount = openOccurrences.filter(
    occurrence => occurrence.dueDate <= today,
  ).length;
  const missedCount = Math.max(dueCount - 1, 0);
  const current = openOccurrences[missedCount];
  return current
    ? { ...current, missedCount, urgency: getUrgency(current.dueDate, today) }
    : null;
};

/**
 * Reduces each series to the one occurrence to do next: the latest that is due by `today`, or
 * else the first upcoming one. Its `missedCount` is the number of open occurrences before it.
 *
 * @param occurrences In ascending `dueDate` order, as the result is.
 */
export const findDueOccurrences = (occurrences, today) =>
  groupIntoSeries(occurrences)
    .map(series => findCurrentOccurrence(series, today))
    .filter(Boolean)
    .sort(
      (first, second) => Date.parse(first.dueDate) - Date.parse(second.dueDate),
    );
