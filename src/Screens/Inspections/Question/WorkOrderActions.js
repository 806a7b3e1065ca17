import { isFailed } from '../../../Domain/answerRules';
import {
  describeCreatedWorkOrder,
  describeOpenWorkOrder,
} from '../inspectionLabels';
import CreateWorkOrderButton from './CreateWorkOrderButton';
import WorkOrderLink from './WorkOrderLink';

/** Links to the question's work orders before it offers a new one, to prevent duplicates. */
const WorkOrderActions = ({ inspectionId, question, answer, details }) => {
  const { openWorkOrders, workOrders, photos } = details;

  return (
    <>
      {openWorkOrders.map(workOrder => (
        <WorkOrderLink
          key={workOrder.id}
          workOrder={workOrder}
          label={describeOpenWorkOrder(workOrder)}
          icon="build-outline"
          color="warning"
        />
      ))}
      {workOrders.map(workOrder => (
        <WorkOrderLink
          key={workOrder.id}
          workOrder={workOrder}
          label={describeCreatedWorkOrder(workOrder)}
          icon="link-outline"
          color="primary"
        />
      ))}
      {isFailed(question, answer) && workOrders.length === 0 && (
        <CreateWorkOrderButton
          title={
            openWorkOrders.length > 0
              ? 'Create another work order'
              : 'Create work order'
          }
          inspectionId={inspectionId}
          question={question}
          answer={answer}
          photos={photos}
        />
      )}
    </>
  );
};

export default WorkOrderActions;
