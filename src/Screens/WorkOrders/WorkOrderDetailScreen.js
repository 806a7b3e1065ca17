import PhotoProvider from '../../Components/Photos/PhotoProvider';
import WorkOrderDetail from './Detail/WorkOrderDetail';
import WorkOrderLoader from './WorkOrderLoader';

const WorkOrderDetailScreen = ({ route }) => (
  <PhotoProvider>
    <WorkOrderLoader workOrderId={route.params.workOrderId}>
      {workOrder => <WorkOrderDetail workOrder={workOrder} />}
    </WorkOrderLoader>
  </PhotoProvider>
);

export default WorkOrderDetailScreen;
