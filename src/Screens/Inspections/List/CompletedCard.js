import { StyleSheet, View } from 'react-native';
import Card from '../../../Components/Card';
import ScoreRing from '../../../Components/ScoreRing';
import SyncStateTag from '../../../Components/SyncStateTag';
import Text from '../../../Components/Text';
import { spacing } from '../../../Theme/tokens';
import { formatDateTime } from '../../../Utils/formatDate';
import { SYNC_STATE_BY_STATUS } from '../inspectionLabels';

const CompletedCard = ({ inspection, onPress, style }) => (
  <Card onPress={onPress} style={[styles.card, style]}>
    <ScoreRing scorePercent={inspection.scorePercent} />
    <View style={styles.content}>
      <Text variant="cardTitle" numberOfLines={3}>
        {inspection.templateName}
      </Text>
      <Text color="textSecondary" numberOfLines={2}>
        {inspection.accountName}
      </Text>
      <View style={styles.details}>
        <SyncStateTag state={SYNC_STATE_BY_STATUS[inspection.status]} />
        <Text variant="caption" color="textSecondary">
          {formatDateTime(inspection.completedAt)}
        </Text>
      </View>
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.card },
  content: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: 6,
  },
});

export default CompletedCard;
