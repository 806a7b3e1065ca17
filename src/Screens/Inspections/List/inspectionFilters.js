import { DUE_SOON_DAY_COUNT } from '../../../Domain/dueOccurrences';

export const FILTERS = {
  notSynced: {
    label: 'Not synced',
    countItems: groups => groups.drafts.length + groups.completed.length,
    empty: {
      icon: 'cloud-done-outline',
      tone: 'success',
      title: 'Everything is synced',
      message:
        'Your inspections are on the site. Find the last 30 days under Synced.',
    },
  },
  due: {
    label: 'Due',
    countItems: groups => groups.due.length,
    empty: {
      icon: 'calendar-outline',
      title: 'Nothing is due',
      message: `Scheduled inspections appear here ${DUE_SOON_DAY_COUNT} days before they are due.`,
    },
  },
  drafts: {
    label: 'Drafts',
    countItems: groups => groups.drafts.length,
    empty: {
      icon: 'create-outline',
      title: 'No drafts',
      message: 'Start an inspection. It stays here until you complete it.',
    },
  },
  completed: {
    label: 'Completed',
    countItems: groups => groups.completed.length,
    empty: {
      icon: 'checkmark-done-outline',
      title: 'Nothing waiting to upload',
      message: 'Completed inspections wait here until they reach the site.',
    },
  },
  synced: {
    label: 'Synced',
    countItems: groups => groups.synced.length,
    empty: {
      icon: 'cloud-done-outline',
      title: 'Nothing synced recently',
      message: 'Inspections stay here for 30 days after they reach the site.',
    },
  },
};

/** The Due chip is left out while nothing is due, which is always so on a site with no schedules. */
export const buildFilterOptions = (groups, selectedFilter) =>
  Object.entries(FILTERS)
    .map(([value, { label, countItems }]) => ({
      value,
      label,
      count: countItems(groups),
    }))
    .filter(
      ({ value, count }) =>
        value !== 'due' || count > 0 || selectedFilter === 'due',
    );
