import { useState } from 'react';
import useSingleFlight from '../../../Hooks/useSingleFlight';
import {
  useLazyFindDraftQuery,
  useStartInspectionMutation,
} from '../../../Store/inspectionEndpoints';
import { showErrorToast } from '../../../Utils/toast';

/**
 * Starts an inspection for a selection, `{templateId, accountId, occurrenceId?}`, and calls
 * `onStarted` with its id. If the selection has a draft already, ResumeDraftSheet asks first.
 */
const useInspectionStarter = onStarted => {
  const [findDraft] = useLazyFindDraftQuery();
  const [startOrResume] = useStartInspectionMutation();
  const [resumeOffer, setResumeOffer] = useState(null);

  const openDraft = useSingleFlight(async (selection, draftId) => {
    const { data: inspectionId, error } = await startOrResume({
      ...selection,
      draftId,
    });
    setResumeOffer(null);
    if (error) {
      showErrorToast(
        "The inspection couldn't be started. Check this phone's free storage and try again.",
      );
    } else {
      onStarted(inspectionId);
    }
  });

  const startInspection = useSingleFlight(async selection => {
    const { data: draft } = await findDraft(selection);
    if (draft) {
      setResumeOffer({ selection, draft });
    } else {
      await openDraft(selection);
    }
  });

  return {
    startInspection,
    existingDraft: resumeOffer?.draft ?? null,
    resumeDraft: () => openDraft(resumeOffer.selection, resumeOffer.draft.id),
    startNewDraft: () => openDraft(resumeOffer.selection),
    cancelStart: () => setResumeOffer(null),
  };
};

export default useInspectionStarter;
