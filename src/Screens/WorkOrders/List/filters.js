import { formatCount } from '../../../Utils/formatNumber';

export const FILTERS = [
  { value: 'assignedToMe', label: 'Assigned to me' },
  { value: 'open', label: 'Open' },
  { value: 'inProgress', label: 'In progress' },
  { value: 'completed', label: 'Completed (not synced)' },
  { value: 'all', label: 'All' },
];

const EMPTY_STATE_BY_FILTER = {
  assignedToMe: {
    icon: 'checkmark-done-outline',
    title: 'Nothing assigned to you',
    message: 'Work orders for you or your group will appear here.',
  },
  open: {
    icon: 'checkmark-done-outline',
    title: 'No open work orders',
    message: 'Every work order has been started or closed.',
  },
  inProgress: {
    icon: 'play-circle-outline',
    title: 'Nothing in progress',
    message: 'Open a work order and tap Start when you begin.',
  },
  completed: {
    icon: 'cloud-done-outline',
    title: 'None waiting to sync',
    message: 'Work orders that you close stay here until they reach the site.',
  },
  all: {
    icon: 'build-outline',
    title: 'No work orders yet',
    message: 'Tap New to report something that needs fixing.',
  },
};

/** `totalCount` is the number of orders that match `searchText` under any filter. */
export const describeEmptyList = ({
  filter,
  searchText,
  totalCount,
  onShowAll,
}) => {
  if (!totalCount) {
    return EMPTY_STATE_BY_FILTER.all;
  }
  // A filled button would run into the floating button on a small phone.
  const action = {
    title: 'Show all',
    variant: 'link',
    onPress: onShowAll,
  };
  if (!searchText.trim()) {
    return { ...EMPTY_STATE_BY_FILTER[filter], action };
  }
  return {
    compact: true,
    icon: 'search-outline',
    title: 'No matches in this filter',
    message: `Your search found ${formatCount(totalCount, 'other work order')}.`,
    action,
  };
};
