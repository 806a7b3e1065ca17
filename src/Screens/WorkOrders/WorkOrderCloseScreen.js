import PhotoProvider from '../../Components/Photos/PhotoProvider';
import CloseForm from './Close/CloseForm';
import WorkOrderLoader from './WorkOrderLoader';

const WorkOrderCloseScreen = ({ route }) => (
  <PhotoProvider>
    <WorkOrderLoader workOrderId={route.params.workOrderId}>
      {workOrder => <CloseForm workOrder={workOrder} />}
    </WorkOrderLoader>
  </PhotoProvider>
);

export default WorkOrderCloseScreen;
