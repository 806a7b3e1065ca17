import { startFaultProxy } from '../../dev/testing/faultProxy';
import {
  addSamplePhoto,
  openHeadlessPhone,
} from '../../dev/testing/headlessPhone';
import { createTestSite } from '../../dev/testing/testSite';
import { saveAnswer } from '../../src/Repositories/answerRepository';
import { addComment } from '../../src/Repositories/commentRepository';
import { listConflictNotices } from '../../src/Repositories/conflictNoticeRepository';
import { getInspection } from '../../src/Repositories/inspectionListRepository';
import {
  completeInspection,
  createDraft,
} from '../../src/Repositories/inspectionRepository';
import {
  closeWorkOrder,
  createWorkOrder,
} from '../../src/Repositories/workOrderRepository';
import { createId } from '../../src/Utils/createId';
import { closeAfterTest } from './closeAfterTest';

/** In the order of a sync run. */
export const UPLOAD_PATHS = [
  '/photos',
  '/comments',
  '/workorders',
  '/inspections',
];

const QUESTIONS = ['exits', 'stairs', 'corridors', 'ramps'].map(area => ({
  text: `Are the ${area} clear?`,
  type: 'yesNo',
}));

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

/** Counts the runs that reached their download since `phone.proxy.clearRequests()`. */
export const countSyncRuns = ({ proxy }) =>
  proxy.listRequests({ path: '/sync/workorders' }).length;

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

/** The values that the site replaced, from all of the phone's conflict notices. */
export const listReplacedValues = async ({ database }) =>
  (await listConflictNotices(database)).flatMap(
    notice => notice.replacedValues,
  );

/** Leaves one request pending for each of `UPLOAD_PATHS`. */
export const saveOneOfEachUpload = async phone => {
  const workOrderId = await createLocalWorkOrder(phone);
  await addWorkOrderPhoto(phone, workOrderId);
  await addComment(phone.database, { workOrderId, body: 'Part ordered.' });
  await closeWorkOrder(phone.database, {
    id: workOrderId,
    resolution: 'Fixed.',
  });
  const inspectionId = await createCompletedInspection(phone);
  return { workOrderId, inspectionId };
};
