import { setTimeout as sleep } from 'node:timers/promises';
import { startFaultProxy } from '../../dev/testing/faultProxy';
import {
  addSamplePhoto,
  openHeadlessPhone,
} from '../../dev/testing/headlessPhone';
import { createTestSite } from '../../dev/testing/testSite';
import { saveAnswer } from '../../src/Repositories/answerRepository';
import { getInspection } from '../../src/Repositories/inspectionListRepository';
import {
  completeInspection,
  createDraft,
} from '../../src/Repositories/inspectionRepository';
import { createWorkOrder } from '../../src/Repositories/workOrderRepository';
import { createId } from '../../src/Utils/createId';

const POLL_INTERVAL_MS = 20;
const MAX_POLL_COUNT = 1500;
const QUESTIONS = ['exits', 'stairs', 'corridors', 'ramps'].map(area => ({
  text: `Are the ${area} clear?`,
  type: 'yesNo',
}));

const openResources = [];

afterEach(async () => {
  jest.useRealTimers();
  for (const resource of openResources.splice(0).reverse()) {
    await resource.close();
  }
});

export const closeAfterTest = resource => {
  openResources.push(resource);
  return resource;
};

/** Fakes only `setTimeout` and the clock, so that requests to the test server still complete. */
export const installFakeTimers = options =>
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
    ...options,
  });

/** Polls with Node's own timer, which `installFakeTimers` leaves running. */
export const waitUntil = async isSatisfied => {
  for (let attempt = 0; !(await isSatisfied()); attempt += 1) {
    if (attempt === MAX_POLL_COUNT) {
      throw new Error(`Timed out waiting for ${isSatisfied}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
};

/** A site with one template of four questions and one unassigned work order. */
export const createSyncSite = options =>
  createTestSite({
    templates: [
      {
        name: 'Fire safety',
        sections: [{ title: 'Routes', questions: QUESTIONS }],
      },
    ],
    workOrders: [{ title: 'Leaking tap', description: 'Drips at night.' }],
    ...options,
  });

/** A signed-in headless phone that reaches `site` through its own fault proxy, `phone.proxy`. */
export const openPhone = async (site, username = 'technician') => {
  const proxy = closeAfterTest(await startFaultProxy(site));
  const phone = await openHeadlessPhone({ login: proxy.getLogin(username) });
  return closeAfterTest(Object.assign(phone, { site, proxy }));
};

export const createLocalWorkOrder = (phone, fields) =>
  createWorkOrder(phone, {
    id: createId(),
    title: 'Broken door closer',
    accountId: phone.site.accounts[0].id,
    ...fields,
  });

export const addWorkOrderPhoto = (phone, workOrderId) =>
  addSamplePhoto(phone, { ownerType: 'workOrder', ownerId: workOrderId });

export const createAnsweredDraft = async (
  phone,
  { photosPerAnswer = 0 } = {},
) => {
  const { database, site } = phone;
  const inspectionId = await createDraft(database, {
    templateId: site.templates[0].id,
    accountId: site.accounts[0].id,
    inspectorId: site.users[0].id,
  });
  const { answersByQuestionId } = await getInspection(database, inspectionId);
  for (const [questionId, answer] of Object.entries(answersByQuestionId)) {
    await saveAnswer(database, { inspectionId, questionId, value: true });
    for (let index = 0; index < photosPerAnswer; index += 1) {
      await addSamplePhoto(phone, { ownerType: 'answer', ownerId: answer.id });
    }
  }
  return inspectionId;
};

export const createCompletedInspection = async (phone, options) => {
  const inspectionId = await createAnsweredDraft(phone, options);
  await completeInspection(phone.database, inspectionId);
  return inspectionId;
};
