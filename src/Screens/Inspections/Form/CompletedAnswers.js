import { StyleSheet } from 'react-native';
import Notice from '../../../Components/Notice';
import Screen from '../../../Components/Screen';
import { spacing } from '../../../Theme/tokens';
import { formatDayInSentence } from '../../../Utils/formatDate';
import { formatScore } from '../../../Utils/formatNumber';
import AnswerCard from '../Question/AnswerCard';
import QuestionList from './QuestionList';

const CompletedAnswers = ({ inspection, initialItemId }) => (
  <Screen
    title={inspection.templateName}
    subtitle={inspection.accountName}
    back="arrow"
  >
    <QuestionList
      inspection={inspection}
      initialItemId={initialItemId}
      header={
        <Notice
          icon="lock-closed-outline"
          title={`Completed ${formatDayInSentence(inspection.completedAt)} · ${formatScore(inspection.scorePercent)}`}
          message="These answers can't be changed."
          style={styles.notice}
        />
      }
      renderQuestion={question => (
        <AnswerCard
          inspectionId={inspection.id}
          question={question}
          answer={inspection.answersByQuestionId[question.id]}
          details={inspection.detailsByQuestionId[question.id]}
        />
      )}
    />
  </Screen>
);

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.gap },
});

export default CompletedAnswers;
