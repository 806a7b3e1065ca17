import { useNavigation } from '@react-navigation/native';
import Screen from '../../../Components/Screen';
import { isUnfinished } from '../../../Domain/workOrderRules';
import { useListConflictNoticesQuery } from '../../../Store/workOrderEndpoints';
import useWorkOrderPhotos from '../useWorkOrderPhotos';
import WorkOrderPhotosCard from '../WorkOrderPhotosCard';
import CommentsCard from './CommentsCard';
import ConflictNoticeCard from './ConflictNoticeCard';
import ResolutionCard from './ResolutionCard';
import StatusActions from './StatusActions';
import SummaryCard from './SummaryCard';
import SyncErrorCard from './SyncErrorCard';

const WorkOrderDetail = ({ workOrder }) => {
  const navigation = useNavigation();
  const workOrderId = workOrder.id;
  const isEditable = isUnfinished(workOrder.status);
  const { photos, addPhotos } = useWorkOrderPhotos(workOrderId);
  const { data: conflictNotices = [] } = useListConflictNoticesQuery({
    workOrderId,
  });
  const editAction = {
    label: 'Edit',
    onPress: () => navigation.navigate('WorkOrderEdit', { workOrderId }),
  };

  return (
    <Screen
      scroll
      title={workOrder.number ?? 'Work order'}
      back="arrow"
      action={isEditable ? editAction : undefined}
      footer={isEditable && <StatusActions workOrder={workOrder} />}
    >
      {workOrder.syncError && <SyncErrorCard workOrder={workOrder} />}
      {conflictNotices.map(conflictNotice => (
        <ConflictNoticeCard
          key={conflictNotice.id}
          conflictNotice={conflictNotice}
        />
      ))}
      <SummaryCard workOrder={workOrder} />
      {!isEditable && <ResolutionCard workOrder={workOrder} />}
      {(isEditable || photos.length > 0) && (
        <WorkOrderPhotosCard
          photos={photos}
          onAddPress={isEditable ? addPhotos : undefined}
        />
      )}
      <CommentsCard workOrderId={workOrderId} isEditable={isEditable} />
    </Screen>
  );
};

export default WorkOrderDetail;
