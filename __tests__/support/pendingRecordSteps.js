import { waitFor } from '@testing-library/react-native';
import { createTestSite } from '../../dev/testing/testSite';
import {
  answerQuestion,
  buildTemplateContent,
  completeInspection,
  EXIT_QUESTION,
  leaveResult,
  signInAndGoOffline,
  startInspection,
} from './inspectionSteps';
import { getPendingBadgeCount, pressButton } from './shellSteps';
import {
  closeWorkOrder,
  createWorkOrder,
  openWorkOrder,
  WORK_ORDER_TITLE,
} from './workOrderSteps';

export const waitForPendingCount = expectedCount =>
  waitFor(() => expect(getPendingBadgeCount()).toBe(expectedCount));

/** Creates a work order and returns to Home. */
export const addWorkOrder = async title => {
  await createWorkOrder({ title });
  await pressButton('Back');
};

/** Shows Home, offline, with one completed inspection and one completed work order waiting to upload. */
export const showTwoPendingRecords = async () => {
  const site = await createTestSite({
    templates: [buildTemplateContent([EXIT_QUESTION])],
    workOrders: [{ title: WORK_ORDER_TITLE }],
  });
  const platform = await signInAndGoOffline(site);

  await startInspection();
  await answerQuestion(EXIT_QUESTION.text, 'Yes');
  await completeInspection();
  await leaveResult();

  await openWorkOrder(WORK_ORDER_TITLE);
  await closeWorkOrder('Replaced the washer.');
  await pressButton('Back');

  await waitForPendingCount(2);
  return { site, platform };
};
