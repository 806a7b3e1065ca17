import { useNavigation } from '@react-navigation/native';
import ListRow from '../../../Components/ListRow';
import Text from '../../../Components/Text';
import { shortenText } from '../../../Utils/shortenText';
import { buildWorkOrderPrefill } from '../buildWorkOrderPrefill';
import {
  describeCreatedWorkOrder,
  describeOpenWorkOrder,
  formatAnswer,
} from '../inspectionLabels';

const MAX_TITLE_LENGTH = 120;

/** Opens the work order that covers the failed answer, or a prefilled new one. */
const FailedAnswerRow = ({ inspection, question, ...rowProps }) => {
  const navigation = useNavigation();
  const answer = inspection.answersByQuestionId[question.id];
  const { photos, workOrders, openWorkOrders } =
    inspection.detailsByQuestionId[question.id];
  const workOrder = workOrders[0] ?? openWorkOrders[0];
  const describeWorkOrder =
    workOrders.length > 0 ? describeCreatedWorkOrder : describeOpenWorkOrder;

  const handlePress = () => {
    if (workOrder) {
      navigation.navigate('WorkOrderDetail', { workOrderId: workOrder.id });
    } else {
      navigation.navigate('WorkOrderEdit', {
        prefill: buildWorkOrderPrefill({
          inspection,
          question,
          answer,
          photos,
        }),
      });
    }
  };

  return (
    <ListRow
      icon="close"
      tone="error"
      title={shortenText(question.text, MAX_TITLE_LENGTH)}
      subtitle={
        question.type === 'yesNo' ? null : formatAnswer(question, answer)
      }
      onPress={handlePress}
      {...rowProps}
    >
      {workOrder ? (
        <Text variant="caption" color="textSecondary">
          {describeWorkOrder(workOrder)}
        </Text>
      ) : (
        <Text variant="captionStrong" color="primary">
          Create work order
        </Text>
      )}
    </ListRow>
  );
};

export default FailedAnswerRow;
