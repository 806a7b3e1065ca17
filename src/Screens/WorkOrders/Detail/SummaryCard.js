import { StyleSheet, View } from 'react-native';
import Card from '../../../Components/Card';
import DetailField from '../../../Components/DetailField';
import DetailGrid from '../../../Components/DetailGrid';
import Divider from '../../../Components/Divider';
import Tag from '../../../Components/Tag';
import Text from '../../../Components/Text';
import { getAssignee } from '../../../Domain/workOrderForm';
import { isUnfinished } from '../../../Domain/workOrderRules';
import useToday from '../../../Hooks/useToday';
import { spacing } from '../../../Theme/tokens';
import { formatDate, formatDayInSentence } from '../../../Utils/formatDate';
import UnsyncedTag from '../UnsyncedTag';
import {
  formatAssignee,
  PRIORITY_APPEARANCE,
  STATUS_APPEARANCE,
} from '../workOrderLabels';
import SourceInspectionField from './SourceInspectionField';

const describeDueField = ({ dueDate, status }, today) => {
  if (!dueDate) {
    return { value: 'No due date', color: 'textSecondary' };
  }
  if (!isUnfinished(status) || dueDate > today) {
    return { value: formatDate(dueDate) };
  }
  return dueDate === today
    ? { value: `${formatDate(dueDate)} · today`, color: 'warning' }
    : { value: `${formatDate(dueDate)} · overdue`, color: 'error' };
};

const SummaryCard = ({ workOrder }) => {
  const today = useToday();
  const assignee = getAssignee(workOrder);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={[styles.row, styles.tags]}>
          <Tag {...PRIORITY_APPEARANCE[workOrder.priority]} />
          <Tag {...STATUS_APPEARANCE[workOrder.status]} />
        </View>
        {workOrder.isPending ? (
          <UnsyncedTag record={workOrder} />
        ) : (
          <Text variant="caption" color="textSecondary">
            Created {formatDayInSentence(workOrder.createdAt)}
          </Text>
        )}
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
        <DetailField label="Due date" {...describeDueField(workOrder, today)} />
        <DetailField
          label="Assigned to"
          value={assignee ? formatAssignee(assignee) : 'Unassigned'}
          color={assignee ? 'text' : 'textSecondary'}
        />
        {workOrder.sourceInspectionId && (
          <SourceInspectionField workOrder={workOrder} />
        )}
        {workOrder.accountAddress ? (
          <DetailField label="Address" value={workOrder.accountAddress} />
        ) : null}
      </DetailGrid>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  tags: { flexGrow: 1, flexShrink: 1 },
});

export default SummaryCard;
