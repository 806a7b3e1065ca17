import { StyleSheet, View } from 'react-native';
import Card from '../../../Components/Card';
import Icon from '../../../Components/Icon';
import Tag from '../../../Components/Tag';
import Text from '../../../Components/Text';
import { getAssignee } from '../../../Domain/workOrderForm';
import { isUnfinished } from '../../../Domain/workOrderRules';
import { spacing } from '../../../Theme/tokens';
import {
  describeDueDate,
  formatDayInSentence,
} from '../../../Utils/formatDate';
import UnsyncedTag from '../UnsyncedTag';
import { PRIORITY_APPEARANCE, STATUS_APPEARANCE } from '../workOrderLabels';
import AssigneeBadge from './AssigneeBadge';

const describeCardDate = ({ status, dueDate, completedAt }) => {
  if (isUnfinished(status)) {
    return dueDate && describeDueDate(dueDate);
  }
  return (
    completedAt && {
      label: `Done ${formatDayInSentence(completedAt)}`,
      color: 'textSecondary',
    }
  );
};

const WorkOrderCard = ({ workOrder, onPress }) => {
  const date = describeCardDate(workOrder);

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.tags}>
          <Tag {...PRIORITY_APPEARANCE[workOrder.priority]} />
          {workOrder.number ? (
            <Text variant="caption" color="textSecondary">
              {workOrder.number}
            </Text>
          ) : (
            <UnsyncedTag record={workOrder} />
          )}
        </View>
        <Tag {...STATUS_APPEARANCE[workOrder.status]} />
      </View>
      <Text variant="cardTitle" numberOfLines={2}>
        {workOrder.title}
      </Text>
      <View style={styles.footer}>
        <Icon name="business-outline" size={16} color="textSecondary" />
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          style={styles.account}
        >
          {workOrder.accountName}
        </Text>
        {date && (
          <Text
            variant={
              date.color === 'textSecondary' ? 'caption' : 'captionStrong'
            }
            color={date.color}
            align="right"
            style={styles.date}
          >
            {date.label}
          </Text>
        )}
        <AssigneeBadge assignee={getAssignee(workOrder)} />
      </View>
      {workOrder.number && <UnsyncedTag record={workOrder} />}
      {workOrder.hasConflictNotice && (
        <Tag
          tone="warning"
          icon="git-compare-outline"
          label="Changed on the site. Tap to review."
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 6, marginBottom: spacing.gap },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  tags: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  account: { flex: 1 },
  date: { maxWidth: '50%' },
});

export default WorkOrderCard;
