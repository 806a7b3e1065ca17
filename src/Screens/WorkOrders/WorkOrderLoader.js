import { useState } from 'react';
import RecordPlaceholder from '../../Components/RecordPlaceholder';
import { useGetWorkOrderQuery } from '../../Store/workOrderEndpoints';

const MISSING_STATE = {
  icon: 'build-outline',
  title: 'No longer on this phone',
  message:
    'This work order was discarded, or it was closed more than 30 days ago and is now on the site only.',
};

/**
 * Renders `children(workOrder)` with the current copy of the order. It keeps the last copy if a sync
 * removes the order, so that an open form keeps its text.
 */
const WorkOrderLoader = ({ workOrderId, children }) => {
  const query = useGetWorkOrderQuery(workOrderId);
  const [lastWorkOrder, setLastWorkOrder] = useState(query.data);
  const workOrder = query.data ?? lastWorkOrder;

  if (workOrder !== lastWorkOrder) {
    setLastWorkOrder(workOrder);
  }
  return workOrder ? (
    children(workOrder)
  ) : (
    <RecordPlaceholder
      title="Work order"
      query={query}
      missingState={MISSING_STATE}
    />
  );
};

export default WorkOrderLoader;
