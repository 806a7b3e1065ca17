import { storeAccounts } from '../../src/Repositories/accountRepository';
import { storeResources } from '../../src/Repositories/assigneeRepository';
import {
  listDueOccurrences,
  pruneOccurrences,
  storeOccurrences,
} from '../../src/Repositories/occurrenceRepository';
import { storeTemplates } from '../../src/Repositories/templateRepository';
import { createId } from '../../src/Utils/createId';
import {
  buildAccount,
  buildResource,
  buildTemplate,
} from '../support/factories';
import { openTestStorage } from '../support/storageFixtures';

const TODAY = '2027-03-10';
const TEMPLATE = buildTemplate();
const INACTIVE_TEMPLATE = buildTemplate({ active: false });
const ACCOUNT = buildAccount();
const CURRENT_RESOURCE = buildResource({
  isCurrentUser: true,
  groupId: createId(),
});

const buildOccurrence = values => ({
  id: createId(),
  scheduleId: 'schedule',
  templateId: TEMPLATE.id,
  accountId: ACCOUNT.id,
  dueDate: TODAY,
  assigneeResourceId: CURRENT_RESOURCE.id,
  assigneeGroupId: null,
  completedAt: null,
  active: true,
  ...values,
});

const openDatabaseWithOccurrences = async (...occurrenceValues) => {
  const { database } = await openTestStorage();
  await storeTemplates(database, [TEMPLATE, INACTIVE_TEMPLATE]);
  await storeAccounts(database, [ACCOUNT]);
  await storeResources(database, [CURRENT_RESOURCE]);
  await storeOccurrences(database, occurrenceValues.map(buildOccurrence));
  return database;
};

test.each([
  ['assigned to the user', {}],
  [
    "assigned to the user's group",
    { assigneeResourceId: null, assigneeGroupId: CURRENT_RESOURCE.groupId },
  ],
  ['with no assignee', { assigneeResourceId: null }],
  ['due in 7 days', { dueDate: '2027-03-17' }],
])('an occurrence %s is listed', async (_name, values) => {
  const database = await openDatabaseWithOccurrences(values);

  expect(await listDueOccurrences(database, TODAY)).toHaveLength(1);
});

test.each([
  ['assigned to someone else', { assigneeResourceId: createId() }],
  ['due in 8 days', { dueDate: '2027-03-18' }],
  ['completed on another phone', { completedAt: '2027-03-10T08:00:00Z' }],
  ['that is deactivated', { active: false }],
  ['of a deactivated template', { templateId: INACTIVE_TEMPLATE.id }],
])('an occurrence %s is not listed', async (_name, values) => {
  const database = await openDatabaseWithOccurrences(values);

  expect(await listDueOccurrences(database, TODAY)).toEqual([]);
});

describe('pruneOccurrences', () => {
  test('keeps only the latest of the old open occurrences', async () => {
    const database = await openDatabaseWithOccurrences(
      { dueDate: '2026-10-01' },
      { dueDate: '2027-01-01' },
    );

    await pruneOccurrences(database, '2027-02-08');

    expect(await listDueOccurrences(database, TODAY)).toMatchObject([
      { dueDate: '2027-01-01', missedCount: 0 },
    ]);
  });

  test('does not make a superseded occurrence overdue again', async () => {
    const database = await openDatabaseWithOccurrences(
      { dueDate: '2026-10-01' },
      { dueDate: '2027-01-01', completedAt: '2027-01-01T08:00:00Z' },
    );

    await pruneOccurrences(database, '2027-02-08');

    expect(await listDueOccurrences(database, TODAY)).toEqual([]);
  });
});
