import { requireValidText, TEXT_LIMITS } from './text';
import { isUnfinished } from './workOrderRules';

export const CREATED_VERSION = 1;

const TEXT_FIELDS = ['title', 'description'];
const ASSIGNEE_FIELDS = ['assigneeResourceId', 'assigneeGroupId'];
const EDITABLE_FIELDS = [
  ...TEXT_FIELDS,
  ...ASSIGNEE_FIELDS,
  'accountId',
  'priority',
  'dueDate',
];
const CREATION_FIELDS = [
  ...EDITABLE_FIELDS,
  'status',
  'createdAt',
  'sourceInspectionId',
  'sourceQuestionId',
  'sourceTemplateId',
];

const pickFields = (source, fields) =>
  Object.fromEntries(
    fields
      .filter(field => source[field] !== undefined)
      .map(field => [field, source[field]]),
  );

/** Keeps the editable fields, validates their text, and sets both assignee fields or neither. */
export const cleanEdits = edits => {
  const changes = pickFields(edits, EDITABLE_FIELDS);
  for (const field of TEXT_FIELDS) {
    if (field in changes) {
      changes[field] = requireValidText(changes[field], TEXT_LIMITS[field]);
    }
  }
  const isReassigned = ASSIGNEE_FIELDS.some(field => field in changes);
  return isReassigned
    ? { assigneeResourceId: null, assigneeGroupId: null, ...changes }
    : changes;
};

export const buildCloseChanges = ({ resolution, completedAt }) => ({
  status: 'completed',
  resolution: requireValidText(resolution, TEXT_LIMITS.resolution),
  completedAt,
});

/** The changes that create `workOrder` on a site that does not hold it. */
export const buildCreationChanges = workOrder => ({
  ...pickFields(workOrder, CREATION_FIELDS),
  ...(isUnfinished(workOrder.status) ? {} : buildCloseChanges(workOrder)),
});

/** Status only moves forward, so an unsent start is obsolete once the site has closed the order. */
export const omitObsoleteStart = (workOrder, changes) => {
  const { status, ...otherChanges } = changes;
  const isObsolete = status === 'inProgress' && !isUnfinished(workOrder.status);
  return isObsolete ? otherChanges : changes;
};

export const applyChanges = (workOrder, changes) => ({
  ...workOrder,
  ...omitObsoleteStart(workOrder, changes),
});

/** The part of conflicting `changes` that the values in `siteOrder` replaced. */
export const findReplacedChanges = (changes, siteOrder) => {
  const isReplaced = field =>
    field in changes && changes[field] !== siteOrder[field];
  const replacedFields = [['description'], ASSIGNEE_FIELDS, ['resolution']]
    .filter(fields => fields.some(isReplaced))
    .flat();
  return pickFields(changes, replacedFields);
};
