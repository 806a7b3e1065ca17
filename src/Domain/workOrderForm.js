import { cleanText } from './text';

/** @returns {{type: 'resource' | 'group', id: string, name: string} | null} */
export const getAssignee = ({
  assigneeResourceId,
  assigneeGroupId,
  assigneeName,
}) => {
  const id = assigneeResourceId ?? assigneeGroupId;
  return id
    ? {
        type: assigneeResourceId ? 'resource' : 'group',
        id,
        name: assigneeName ?? '',
      }
    : null;
};

/** Converts a work order, or the known fields of a new one, to the values of its form. */
export const toFormValues = workOrder => ({
  title: workOrder.title ?? '',
  description: workOrder.description ?? '',
  accountId: workOrder.accountId ?? null,
  priority: workOrder.priority ?? 'normal',
  dueDate: workOrder.dueDate ?? null,
  assignee: getAssignee(workOrder),
});

const toAssigneeFields = assignee => ({
  assigneeResourceId: assignee?.type === 'resource' ? assignee.id : null,
  assigneeGroupId: assignee?.type === 'group' ? assignee.id : null,
});

export const toWorkOrderFields = ({
  title,
  description,
  assignee,
  ...otherValues
}) => ({
  // The title's input wraps, so pasted text can contain line breaks.
  title: cleanText(title).replace(/[\r\n]+/g, ' '),
  description: cleanText(description),
  ...otherValues,
  ...toAssigneeFields(assignee),
});

/** Returns only the fields that differ. The two assignee fields always change together. */
export const getChangedFields = (initialValues, values) => {
  const initialFields = toWorkOrderFields(initialValues);
  const changedEntries = Object.entries(toWorkOrderFields(values)).filter(
    ([name, value]) => value !== initialFields[name],
  );
  const isReassigned = values.assignee?.id !== initialValues.assignee?.id;
  return {
    ...Object.fromEntries(changedEntries),
    ...(isReassigned && toAssigneeFields(values.assignee)),
  };
};
