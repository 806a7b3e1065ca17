import { StyleSheet, View } from 'react-native';
import Icon from '../../../Components/Icon';
import Text from '../../../Components/Text';
import getScoreColor from '../../../Theme/getScoreColor';
import { spacing } from '../../../Theme/tokens';
import { formatDayInSentence } from '../../../Utils/formatDate';
import { formatScore } from '../../../Utils/formatNumber';

const PreviousScore = ({ scorePercent, completedAt }) => (
  <View style={styles.row}>
    <Icon name="ellipse" size={10} color={getScoreColor(scorePercent)} />
    <Text variant="caption" color="textSecondary" style={styles.text}>
      <Text variant="captionStrong">{formatScore(scorePercent)}</Text>
      {` · Last visit ${formatDayInSentence(completedAt)}`}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: 2,
  },
  text: { flex: 1 },
});

export default PreviousScore;
