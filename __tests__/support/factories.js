import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { openDatabase } from '../../src/Database/openDatabase';
import { getInspection } from '../../src/Repositories/inspectionListRepository';
import { createDraft } from '../../src/Repositories/inspectionRepository';
import { setProfile } from '../../src/Repositories/settingsRepository';
import { storeTemplates } from '../../src/Repositories/templateRepository';
import { storeWorkOrders } from '../../src/Repositories/workOrderDownloadRepository';
import { createId } from '../../src/Utils/createId';

const SITE_TIME = '2027-01-05T09:00:00+00:00';

export const TEST_PROFILE = {
  hostName: 'ops.lakeview.example',
  userId: createId(),
  username: 'technician',
  displayName: 'Field Technician',
  tenantId: createId(),
  tenant: { name: 'Lakeview Schools', supportEmail: null, surveyUrl: null },
};

const openDatabases = [];

afterEach(() =>
  Promise.all(openDatabases.splice(0).map(database => database.close())),
);

/** An empty database that belongs to `TEST_PROFILE`, with file storage. It closes after the test. */
export const openTestStorage = async () => {
  const platform = createFakePlatform();
  const database = await openDatabase(platform.database);
  openDatabases.push(database);
  await setProfile(database, TEST_PROFILE);
  return { database, fileStorage: platform.fileStorage, platform };
};

// The builders return items as the site's download endpoints do.

export const buildAccount = overrides => ({
  id: createId(),
  name: 'Lakeview High School',
  code: 'LHS',
  address: '400 Shore Road',
  groupId: null,
  active: true,
  ...overrides,
});

export const buildGroup = overrides => ({
  id: createId(),
  name: 'Plumbing',
  active: true,
  ...overrides,
});

export const buildResource = overrides => ({
  id: createId(),
  name: 'Field Technician',
  groupId: null,
  isCurrentUser: false,
  active: true,
  ...overrides,
});

export const buildQuestion = overrides => ({
  id: createId(),
  text: 'Are the exits clear?',
  type: 'yesNo',
  required: true,
  weight: 1,
  maxScore: null,
  choices: null,
  failedChoices: null,
  unit: null,
  minValue: null,
  maxValue: null,
  ...overrides,
});

export const buildTemplate = ({
  questions = [buildQuestion()],
  ...overrides
} = {}) => ({
  id: createId(),
  name: 'Fire safety check',
  version: 1,
  updatedAt: SITE_TIME,
  active: true,
  sections: [{ id: createId(), title: 'Exits', order: 0, questions }],
  ...overrides,
});

export const buildSiteComment = overrides => ({
  id: createId(),
  authorId: createId(),
  authorName: 'Site Supervisor',
  body: 'The kitchen is free after lunch.',
  createdAt: SITE_TIME,
  ...overrides,
});

export const buildSiteWorkOrder = overrides => ({
  id: createId(),
  number: 'WO-1001',
  version: 1,
  title: 'Leaking tap in the kitchen',
  description: '',
  accountId: createId(),
  priority: 'normal',
  dueDate: null,
  assigneeResourceId: null,
  assigneeGroupId: null,
  status: 'open',
  resolution: null,
  completedAt: null,
  completedByName: null,
  sourceInspectionId: null,
  sourceQuestionId: null,
  sourceTemplateId: null,
  sourceTemplateName: null,
  createdBy: createId(),
  createdAt: SITE_TIME,
  updatedAt: SITE_TIME,
  comments: [],
  photos: [],
  ...overrides,
});

export const storeSiteWorkOrder = async (database, overrides) => {
  const siteOrder = buildSiteWorkOrder(overrides);
  await storeWorkOrders(database, [siteOrder]);
  return siteOrder;
};

/** A draft with one optional question, so that it can be completed as it is. */
export const createTestDraft = async database => {
  const question = buildQuestion({ required: false });
  const template = buildTemplate({ questions: [question] });
  await storeTemplates(database, [template]);
  const inspectionId = await createDraft(database, {
    templateId: template.id,
    accountId: createId(),
    inspectorId: TEST_PROFILE.userId,
  });
  const { answersByQuestionId } = await getInspection(database, inspectionId);
  return { inspectionId, answerId: answersByQuestionId[question.id].id };
};
