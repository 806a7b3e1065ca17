import { createId } from '../../src/Utils/createId';

// The builders return items as the site's download endpoints do.

const SITE_TIME = '2027-01-05T09:00:00+00:00';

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
