import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  useMarkDraftClosedMutation,
  useMarkDraftOpenMutation,
} from '../../../Store/openDraftEndpoints';

/** Records that the draft is open until the user leaves its form. */
const useOpenDraftMarker = inspectionId => {
  const navigation = useNavigation();
  const [markDraftOpen] = useMarkDraftOpenMutation();
  const [markDraftClosed] = useMarkDraftClosedMutation();

  useEffect(() => {
    markDraftOpen(inspectionId);
    return navigation.addListener('beforeRemove', () => markDraftClosed());
  }, [inspectionId, markDraftOpen, markDraftClosed, navigation]);
};

export default useOpenDraftMarker;
