import { StyleSheet, View } from 'react-native';
import Card from '../../../Components/Card';
import Tag from '../../../Components/Tag';
import Text from '../../../Components/Text';
import { spacing } from '../../../Theme/tokens';
import UnsyncedTag from '../UnsyncedTag';
import { PRIORITY_APPEARANCE, STATUS_APPEARANCE } from '../workOrderLabels';
import WorkOrderCardFooter from './WorkOrderCardFooter';

const WorkOrderCard = ({ workOrder, onPress }) => (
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
    <Text variant="cardTitle" numberOfLines={3}>
      {workOrder.title}
    </Text>
    <WorkOrderCardFooter workOrder={workOrder} />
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
});

export default WorkOrderCard;
