import { useNavigation } from '@react-navigation/native';
import Button from '../../../Components/Button';
import { canStart } from '../../../Domain/workOrderRules';
import { useStartWorkOrderMutation } from '../../../Store/workOrderEndpoints';
import { saveOrReportError } from '../saveOrReportError';

const StatusActions = ({ workOrder }) => {
  const navigation = useNavigation();
  const [startWorkOrder] = useStartWorkOrderMutation();
  const isStartable = canStart(workOrder.status);

  return (
    <>
      <Button
        grow
        title="Close"
        icon="checkmark-circle-outline"
        variant={isStartable ? 'secondary' : 'primary'}
        onPress={() =>
          navigation.navigate('WorkOrderClose', { workOrderId: workOrder.id })
        }
      />
      {isStartable && (
        <Button
          grow
          title="Start"
          icon="play"
          onPress={() => saveOrReportError(startWorkOrder(workOrder.id))}
        />
      )}
    </>
  );
};

export default StatusActions;
