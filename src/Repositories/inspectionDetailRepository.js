import { getInspection } from './inspectionListRepository';
import { listInspectionPhotos } from './photoRepository';
import { getPreviousInspection } from './previousInspectionRepository';
import {
  listUnfinishedWorkOrdersFromTemplate,
  listWorkOrdersFromInspection,
} from './workOrderListRepository';

const listPreviousFailures = async (database, inspection) => {
  // Once an inspection is completed, the latest result is its own.
  const previous =
    inspection.status === 'draft' &&
    (await getPreviousInspection(database, inspection));
  return previous
    ? previous.failedAnswers.map(failedAnswer => ({
        ...failedAnswer,
        completedAt: previous.completedAt,
      }))
    : [];
};

/**
 * Returns the inspection with `detailsByQuestionId`, or null. The details of a question are its
 * `photos`, its `previousFailure`, the `workOrders` created from this answer, and the
 * `openWorkOrders` that other inspections of the account created from the same question.
 */
export const getInspectionWithDetails = async (database, id) => {
  const inspection = await getInspection(database, id);
  if (!inspection) {
    return null;
  }
  const [photos, previousFailures, workOrders, openWorkOrders] =
    await Promise.all([
      listInspectionPhotos(database, id),
      listPreviousFailures(database, inspection),
      listWorkOrdersFromInspection(database, id),
      listUnfinishedWorkOrdersFromTemplate(database, inspection),
    ]);

  const detailsByQuestionId = {};
  for (const [questionId, answer] of Object.entries(
    inspection.answersByQuestionId,
  )) {
    const isFromQuestion = workOrder =>
      workOrder.sourceQuestionId === questionId;
    detailsByQuestionId[questionId] = {
      photos: photos.filter(photo => photo.ownerId === answer.id),
      previousFailure:
        previousFailures.find(failure => failure.questionId === questionId) ??
        null,
      workOrders: workOrders.filter(isFromQuestion),
      openWorkOrders: openWorkOrders.filter(
        workOrder =>
          isFromQuestion(workOrder) && workOrder.sourceInspectionId !== id,
      ),
    };
  }
  return { ...inspection, detailsByQuestionId };
};
