import { StyleSheet, View } from 'react-native';
import Button from '../../../Components/Button';
import Text from '../../../Components/Text';
import {
  countAnsweredQuestions,
  listQuestions,
} from '../../../Domain/answerRules';
import {
  findBlockingQuestions,
  isRequiredAnswerMissing,
} from '../../../Domain/completion';
import useSheet from '../../../Hooks/useSheet';
import { BAR_MAX_FONT_SCALE } from '../../../Theme/tokens';
import { formatCount } from '../../../Utils/formatNumber';
import { showErrorToast } from '../../../Utils/toast';
import { formatProgress } from '../inspectionLabels';
import CompleteSheet from './CompleteSheet';
import SaveStatus from './SaveStatus';
import useCurrentAnswers from './useCurrentAnswers';

const describeBlockingQuestions = (questions, answers) => {
  const missingCount = questions.filter(question =>
    isRequiredAnswerMissing(question, answers[question.id]),
  ).length;
  return missingCount > 0
    ? `Answer ${formatCount(missingCount, 'required question')} first.`
    : `Correct ${formatCount(questions.length, 'answer')} first.`;
};

const DraftFooter = ({ inspection, onBlocked }) => {
  const completeSheet = useSheet();
  const answers = useCurrentAnswers(inspection);
  const questions = listQuestions(inspection.sections);

  const handleCompletePress = () => {
    const blockingQuestions = findBlockingQuestions(questions, answers);
    if (blockingQuestions.length > 0) {
      showErrorToast(describeBlockingQuestions(blockingQuestions, answers));
      onBlocked(blockingQuestions[0]);
    } else {
      completeSheet.open();
    }
  };

  return (
    <>
      <View style={styles.status}>
        <Text variant="label" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {formatProgress(
            countAnsweredQuestions(questions, answers),
            questions.length,
          )}
        </Text>
        <SaveStatus inspectionId={inspection.id} />
      </View>
      <Button
        title="Complete"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        onPress={handleCompletePress}
        style={styles.button}
      />
      <CompleteSheet
        sheet={completeSheet}
        inspectionId={inspection.id}
        questions={questions}
        answers={answers}
      />
    </>
  );
};

const styles = StyleSheet.create({
  status: { flex: 1 },
  button: { minWidth: '38%' },
});

export default DraftFooter;
