import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import Screen from '../../../Components/Screen';
import useSheet from '../../../Hooks/useSheet';
import { selectSaveState } from '../../../Store/answerEditsSlice';
import QuestionCard from '../Question/QuestionCard';
import DraftFooter from './DraftFooter';
import DraftMenu from './DraftMenu';
import HeaderProgress from './HeaderProgress';
import QuestionList from './QuestionList';
import UnsavedAnswersGuard from './UnsavedAnswersGuard';
import useOpenDraftMarker from './useOpenDraftMarker';

/** The cards and progress indicators subscribe to edits themselves, so an edit does not re-render this. */
const DraftForm = ({ inspection, initialItemId }) => {
  const listRef = useRef(null);
  const menu = useSheet();
  const [wasCompletionBlocked, setWasCompletionBlocked] = useState(false);
  const hasFailedSave = useSelector(
    state => selectSaveState(state, inspection.id) === 'failed',
  );
  useOpenDraftMarker(inspection.id);

  const showQuestion = question => {
    listRef.current.scrollToQuestion(question.id);
  };

  const handleBlocked = firstBlockingQuestion => {
    setWasCompletionBlocked(true);
    showQuestion(firstBlockingQuestion);
  };

  const renderQuestion = question => (
    <QuestionCard
      inspectionId={inspection.id}
      question={question}
      storedAnswer={inspection.answersByQuestionId[question.id]}
      details={inspection.detailsByQuestionId[question.id]}
      wasCompletionBlocked={wasCompletionBlocked}
    />
  );

  return (
    <Screen
      title={inspection.templateName}
      subtitle={inspection.accountName}
      back="arrow"
      action={{
        label: 'More options',
        icon: 'ellipsis-horizontal',
        onPress: menu.open,
      }}
      // The offline banner says that the user's work is saved.
      showBanner={!hasFailedSave}
      headerContent={<HeaderProgress inspection={inspection} />}
      footer={<DraftFooter inspection={inspection} onBlocked={handleBlocked} />}
    >
      <QuestionList
        ref={listRef}
        showProgress
        inspection={inspection}
        initialItemId={initialItemId}
        renderQuestion={renderQuestion}
      />
      <DraftMenu
        sheet={menu}
        inspection={inspection}
        onShowQuestion={showQuestion}
      />
      <UnsavedAnswersGuard hasFailedSave={hasFailedSave} />
    </Screen>
  );
};

export default DraftForm;
