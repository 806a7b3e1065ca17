import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Tag from '../../../Components/Tag';
import {
  saveUnsavedAnswers,
  selectSaveState,
} from '../../../Store/answerEditsSlice';
import { BAR_MAX_FONT_SCALE } from '../../../Theme/tokens';

const RETRY_INTERVAL_MS = 3000;

const SAVE_STATE_TAGS = {
  saved: { label: 'Saved on this phone', icon: 'checkmark-done-outline' },
  saving: { label: 'Saving…', icon: 'checkmark-outline' },
  failed: { label: 'Not saved yet', icon: 'alert-circle', tone: 'error' },
};

/** Shows whether every edit is committed, and keeps retrying those that failed. */
const SaveStatus = ({ inspectionId }) => {
  const dispatch = useDispatch();
  const saveState = useSelector(state => selectSaveState(state, inspectionId));

  useEffect(() => {
    if (saveState !== 'failed') {
      return undefined;
    }
    const timer = setInterval(
      () => dispatch(saveUnsavedAnswers(inspectionId)),
      RETRY_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [saveState, dispatch, inspectionId]);

  return (
    <Tag
      plain
      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      {...SAVE_STATE_TAGS[saveState]}
    />
  );
};

export default SaveStatus;
