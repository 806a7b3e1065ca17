import ExistingWorkOrderForm from './Edit/ExistingWorkOrderForm';
import NewWorkOrderForm from './Edit/NewWorkOrderForm';
import WorkOrderLoader from './WorkOrderLoader';

/** Edits the order `workOrderId`, or creates one, optionally from a failed answer's `prefill`. */
const WorkOrderEditScreen = ({ route }) => {
  const { workOrderId, prefill } = route.params ?? {};

  if (!workOrderId) {
    return <NewWorkOrderForm prefill={prefill} />;
  }
  return (
    <WorkOrderLoader workOrderId={workOrderId}>
      {workOrder => <ExistingWorkOrderForm workOrder={workOrder} />}
    </WorkOrderLoader>
  );
};

export default WorkOrderEditScreen;
