import { useState } from 'react';
import EmptyState from '../../Components/EmptyState';
import ErrorState from '../../Components/ErrorState';
import LoadingState from '../../Components/LoadingState';
import Screen from '../../Components/Screen';
import { useGetWorkOrderQuery } from '../../Store/workOrderEndpoints';

/**
 * Renders `children(workOrder)` with the current copy of the order. It keeps the last copy if a sync
 * removes the order, so that an open form keeps its text.
 */
const WorkOrderLoader = ({ workOrderId, children }) => {
  const { data, isLoading, isError, isSuccess, refetch } =
    useGetWorkOrderQuery(workOrderId);
  const [lastWorkOrder, setLastWorkOrder] = useState(data);
  const workOrder = data ?? lastWorkOrder;

  if (workOrder !== lastWorkOrder) {
    setLastWorkOrder(workOrder);
  }
  if (workOrder) {
    return children(workOrder);
  }

  return (
    <Screen title="Work order" back="arrow">
      {isLoading && <LoadingState />}
      {isError && <ErrorState onRetry={refetch} />}
      {isSuccess && (
        <EmptyState
          icon="build-outline"
          title="Work order not found"
          message="It's no longer on this phone. Older work orders stay on your organisation's site."
        />
      )}
    </Screen>
  );
};

export default WorkOrderLoader;
