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
      <Tag {...PRIORITY_APPEARANCE[workOrder.priority]} />
      {workOrder.number ? (
        <Text variant="caption" color="textSecondary">
          {workOrder.number}
        </Text>
      ) : (
        <UnsyncedTag record={workOrder} />
      )}
      <View style={styles.status}>
        <Tag {...STATUS_APPEARANCE[workOrder.status]} />
      </View>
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
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  status: { marginLeft: 'auto' },
});

export default WorkOrderCard;
