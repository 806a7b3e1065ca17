import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useGetInterruptedDraftIdQuery } from '../../../Store/openDraftEndpoints';

/** Returns the user to the form that was open when the app was ended. */
const useReopenInterruptedDraft = () => {
  const navigation = useNavigation();
  const { data: inspectionId } = useGetInterruptedDraftIdQuery();

  useEffect(() => {
    if (inspectionId) {
      navigation.navigate('InspectionForm', { inspectionId });
    }
  }, [inspectionId, navigation]);
};

export default useReopenInterruptedDraft;
