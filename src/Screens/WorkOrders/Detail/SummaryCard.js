import { StyleSheet, View } from 'react-native';
import Card from '../../../Components/Card';
import DetailField from '../../../Components/DetailField';
import DetailGrid from '../../../Components/DetailGrid';
import Divider from '../../../Components/Divider';
import Tag from '../../../Components/Tag';
import Text from '../../../Components/Text';
import { getAssignee } from '../../../Domain/workOrderForm';
import { isUnfinished } from '../../../Domain/workOrderRules';
import { spacing } from '../../../Theme/tokens';
import {
  formatDate,
  formatDateTime,
  getDaysUntil,
} from '../../../Utils/formatDate';
import UnsyncedTag from '../UnsyncedTag';
import {
  formatAssignee,
  PRIORITY_APPEARANCE,
  STATUS_APPEARANCE,
} from '../workOrderLabels';
import SourceInspectionField from './SourceInspectionField';

const describeDueField = ({ dueDate, status }) => {
  if (!dueDate) {
    return { value: 'No due date', color: 'textSecondary' };
  }
  const daysUntilDue = getDaysUntil(dueDate);
  if (!isUnfinished(status) || daysUntilDue > 0) {
    return { value: formatDate(dueDate) };
  }
  return daysUntilDue === 0
    ? { value: `${formatDate(dueDate)} · today`, color: 'warning' }
    : { value: `${formatDate(dueDate)} · overdue`, color: 'error' };
};

const SummaryCard = ({ workOrder }) => {
  const assignee = getAssignee(workOrder);

  return (
    <Card style={styles.card}>
      <View style={styles.tags}>
        <Tag {...PRIORITY_APPEARANCE[workOrder.priority]} />
        <Tag {...STATUS_APPEARANCE[workOrder.status]} />
        <UnsyncedTag record={workOrder} />
      </View>
      <Text role="heading" variant="title" selectable>
        {workOrder.title}
      </Text>
      {workOrder.description ? (
        <Text color="textSecondary" selectable>
          {workOrder.description}
        </Text>
      ) : null}
      <Divider />
      <DetailGrid>
        <DetailField label="Account" value={workOrder.accountName} />
        <DetailField label="Due date" {...describeDueField(workOrder)} />
        <DetailField
          label="Assigned to"
          value={assignee ? formatAssignee(assignee) : 'Unassigned'}
          color={assignee ? 'text' : 'textSecondary'}
        />
        {workOrder.sourceInspectionId && (
          <SourceInspectionField workOrder={workOrder} />
        )}
        <DetailField
          label="Created"
          value={formatDateTime(workOrder.createdAt)}
        />
        {workOrder.accountAddress ? (
          <DetailField label="Address" value={workOrder.accountAddress} />
        ) : null}
      </DetailGrid>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
});

export default SummaryCard;
