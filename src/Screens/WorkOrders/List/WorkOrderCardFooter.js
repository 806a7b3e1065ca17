import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Icon from '../../../Components/Icon';
import Text from '../../../Components/Text';
import { getAssignee } from '../../../Domain/workOrderForm';
import { isUnfinished } from '../../../Domain/workOrderRules';
import { spacing } from '../../../Theme/tokens';
import {
  describeDueDate,
  formatDayInSentence,
} from '../../../Utils/formatDate';
import AssigneeBadge from './AssigneeBadge';

// With less width than this for the account, at the default text size, the date moves to its own line.
const MIN_ACCOUNT_WIDTH = 112;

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

const WorkOrderCardFooter = ({ workOrder }) => {
  const { fontScale } = useWindowDimensions();
  const date = describeCardDate(workOrder);

  return (
    <View style={styles.footer}>
      <View
        style={[styles.group, { flexBasis: MIN_ACCOUNT_WIDTH * fontScale }]}
      >
        <Icon name="business-outline" size={16} color="textSecondary" />
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          style={styles.text}
        >
          {workOrder.accountName}
        </Text>
      </View>
      <View style={[styles.group, styles.trailing]}>
        {date && (
          <Text
            variant={
              date.color === 'textSecondary' ? 'caption' : 'captionStrong'
            }
            color={date.color}
            style={styles.text}
          >
            {date.label}
          </Text>
        )}
        <AssigneeBadge assignee={getAssignee(workOrder)} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  group: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  trailing: { flexGrow: 0, marginLeft: 'auto' },
  text: { flexShrink: 1 },
});

export default WorkOrderCardFooter;
