import { matchesSearch } from '../../../Domain/search';
import { buildSectionItems } from '../../../Utils/sectionItems';

const DUE_PREVIEW_COUNT = 3;

const URGENCY_TITLES = {
  overdue: 'Overdue',
  dueToday: 'Due today',
  dueSoon: 'Due soon',
};

export const groupInspections = (inspections, occurrences, searchText) => {
  const isMatch = ({ templateName, accountName }) =>
    matchesSearch(`${templateName} ${accountName}`, searchText);
  const isStarted = occurrence =>
    inspections.some(({ occurrenceId }) => occurrenceId === occurrence.id);
  const filterByStatus = (...statuses) =>
    inspections.filter(
      inspection => statuses.includes(inspection.status) && isMatch(inspection),
    );

  return {
    due: occurrences.filter(
      occurrence => !isStarted(occurrence) && isMatch(occurrence),
    ),
    drafts: filterByStatus('draft'),
    completed: filterByStatus('completed', 'syncError'),
    synced: filterByStatus('synced'),
  };
};

const buildDueSections = occurrences =>
  Object.entries(URGENCY_TITLES).flatMap(([urgency, title]) =>
    buildSectionItems(
      title,
      'occurrence',
      occurrences.filter(occurrence => occurrence.urgency === urgency),
    ),
  );

/** Shows only the most urgent occurrences, so that the drafts below them stay within reach. */
const buildDuePreview = occurrences => {
  const items = buildSectionItems('Scheduled', 'occurrence', occurrences);
  if (occurrences.length <= DUE_PREVIEW_COUNT) {
    return items;
  }
  const [heading, ...rows] = items;
  return [
    heading,
    ...rows.slice(0, DUE_PREVIEW_COUNT),
    { key: 'showAllDue', type: 'showAllDue', dueCount: occurrences.length },
  ];
};

export const buildListItems = (groups, filter) => {
  const drafts = buildSectionItems('Drafts', 'draft', groups.drafts);
  const completed = buildSectionItems(
    'Completed',
    'completed',
    groups.completed,
  );
  switch (filter) {
    case 'due':
      return buildDueSections(groups.due);
    case 'drafts':
      return drafts;
    case 'completed':
      return completed;
    case 'synced':
      return buildSectionItems('Last 30 days', 'completed', groups.synced);
    default:
      return [...buildDuePreview(groups.due), ...drafts, ...completed];
  }
};
