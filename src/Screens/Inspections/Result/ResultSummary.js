import { StyleSheet } from 'react-native';
import Card from '../../../Components/Card';
import ScoreRing from '../../../Components/ScoreRing';
import SyncStateTag from '../../../Components/SyncStateTag';
import Text from '../../../Components/Text';
import { listQuestions } from '../../../Domain/answerRules';
import { spacing } from '../../../Theme/tokens';
import { formatDateTime } from '../../../Utils/formatDate';
import { SYNC_STATE_BY_STATUS } from '../inspectionLabels';
import OutcomeTags from './OutcomeTags';
import ScoreChange from './ScoreChange';

const ResultSummary = ({ inspection }) => (
  <Card style={styles.card}>
    <ScoreRing scorePercent={inspection.scorePercent} size={122} />
    <Text role="heading" variant="title" align="center">
      Inspection complete
    </Text>
    <Text
      variant="caption"
      color="textSecondary"
      align="center"
      style={styles.time}
    >
      {formatDateTime(inspection.completedAt)}
      {inspection.scorePercent === null && ' · Not scored'}
    </Text>
    <ScoreChange inspection={inspection} />
    <OutcomeTags
      questions={listQuestions(inspection.sections)}
      answers={inspection.answersByQuestionId}
      style={styles.tags}
    >
      <SyncStateTag state={SYNC_STATE_BY_STATUS[inspection.status]} />
    </OutcomeTags>
  </Card>
);

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 20,
    paddingHorizontal: spacing.sm,
  },
  time: { marginTop: -spacing.sm },
  tags: { justifyContent: 'center' },
});

export default ResultSummary;
