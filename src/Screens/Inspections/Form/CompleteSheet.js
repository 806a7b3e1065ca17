import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import ConfirmSheet from '../../../Components/ConfirmSheet';
import Notice from '../../../Components/Notice';
import { countAnsweredQuestions } from '../../../Domain/answerRules';
import { saveUnsavedAnswers } from '../../../Store/answerEditsSlice';
import { useCompleteInspectionMutation } from '../../../Store/inspectionEndpoints';
import { formatCount } from '../../../Utils/formatNumber';
import { showErrorToast } from '../../../Utils/toast';
import OutcomeTags from '../Result/OutcomeTags';

const CompleteSheet = ({ sheet, inspectionId, questions, answers }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [completeInspection] = useCompleteInspectionMutation();
  const unansweredCount =
    questions.length - countAnsweredQuestions(questions, answers);

  const handleConfirm = async () => {
    // Locking the draft with an edit uncommitted would lose that edit.
    const isSaved = await dispatch(saveUnsavedAnswers(inspectionId));
    const isCompleted =
      isSaved && !(await completeInspection(inspectionId)).error;
    sheet.close();
    if (isCompleted) {
      navigation.replace('InspectionResult', { inspectionId });
    } else {
      showErrorToast(
        "The inspection couldn't be saved. Free up storage on this phone and try again.",
      );
    }
  };

  return (
    <ConfirmSheet
      visible={sheet.visible}
      icon="checkmark-done-outline"
      title="Complete this inspection?"
      message="It will be scored and sent to the site. You can't change the answers afterwards."
      cancelTitle="Keep editing"
      confirmTitle="Complete"
      onConfirm={handleConfirm}
      onClose={sheet.close}
    >
      <OutcomeTags questions={questions} answers={answers} />
      {unansweredCount > 0 && (
        <Notice
          tone="warning"
          icon="information-circle-outline"
          message={`${formatCount(unansweredCount, 'optional question')} left blank.`}
        />
      )}
    </ConfirmSheet>
  );
};

export default CompleteSheet;
