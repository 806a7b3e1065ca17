import { getChangedFields, toFormValues } from '../../src/Domain/workOrderForm';

const initialValues = toFormValues({
  title: 'Leaking tap',
  accountId: 'account-1',
  dueDate: '2027-01-09',
  assigneeResourceId: 'resource-1',
  assigneeName: 'Field Technician',
});

const getChangesFor = edits =>
  getChangedFields(initialValues, { ...initialValues, ...edits });

test('only the edited field is a change', () => {
  expect(getChangesFor({ priority: 'high' })).toEqual({ priority: 'high' });
});

test('surrounding spaces are not a change', () => {
  expect(getChangesFor({ title: ' Leaking tap ' })).toEqual({});
});

test('a line break in the title becomes a space', () => {
  expect(getChangesFor({ title: 'Broken\r\ntap' })).toEqual({
    title: 'Broken tap',
  });
});

test('a cleared due date is a change to null', () => {
  expect(getChangesFor({ dueDate: null })).toEqual({ dueDate: null });
});

test('a new assignee changes both assignee fields', () => {
  const assignee = { type: 'resource', id: 'resource-2', name: 'Sam' };

  expect(getChangesFor({ assignee })).toEqual({
    assigneeResourceId: 'resource-2',
    assigneeGroupId: null,
  });
});
