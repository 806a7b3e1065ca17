import { StyleSheet, View } from 'react-native';
import Card from '../../../Components/Card';
import ProgressBar from '../../../Components/ProgressBar';
import Text from '../../../Components/Text';
import Touchable from '../../../Components/Touchable';
import { computeScorePercent } from '../../../Domain/scoring';
import getScoreColor from '../../../Theme/getScoreColor';
import { size, spacing } from '../../../Theme/tokens';
import { formatScore } from '../../../Utils/formatNumber';

const SectionScores = ({ inspection, onSectionPress }) => (
  <Card style={styles.card}>
    {inspection.sections.map(({ id, title, questions }) => {
      const scorePercent = computeScorePercent(
        questions,
        inspection.answersByQuestionId,
      );
      return (
        <Touchable
          key={id}
          aria-label={`${title}, ${formatScore(scorePercent)}`}
          onPress={() => onSectionPress(id)}
          style={styles.section}
        >
          <View style={styles.heading}>
            <Text style={styles.title}>{title}</Text>
            <Text
              variant="label"
              color={scorePercent === null ? 'textSecondary' : 'text'}
            >
              {formatScore(scorePercent)}
            </Text>
          </View>
          <ProgressBar
            aria-hidden
            progress={(scorePercent ?? 0) / 100}
            color={getScoreColor(scorePercent)}
          />
        </Touchable>
      );
    })}
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingTop: 6, paddingBottom: spacing.gap },
  section: {
    minHeight: size.touchTarget,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: 6,
  },
  heading: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  title: { flex: 1 },
});

export default SectionScores;
