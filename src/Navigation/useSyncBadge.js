import { useGetUnsyncedCountsQuery } from '../Store/syncEndpoints';
import { useListConflictNoticesQuery } from '../Store/workOrderEndpoints';
import { formatNumber } from '../Utils/formatNumber';

const MAX_BADGE_COUNT = 99;

/** Returns the `text` and the screen-reader `description` of the Sync tab's badge, or null for no badge. */
const useSyncBadge = () => {
  const { data: { pendingCount = 0 } = {} } = useGetUnsyncedCountsQuery();
  const { data: conflictNotices = [] } = useListConflictNoticesQuery();

  if (pendingCount > 0) {
    return {
      text:
        pendingCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : pendingCount,
      description: `${formatNumber(pendingCount)} waiting to upload`,
    };
  }
  // A conflict can reassign its order, which then leaves the list that the user looks at.
  return conflictNotices.length > 0
    ? { text: '!', description: 'needs attention' }
    : null;
};

export default useSyncBadge;
