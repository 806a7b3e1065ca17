import { useNavigation } from '@react-navigation/native';
import Button from '../../../Components/Button';
import { useGetInspectionQuery } from '../../../Store/inspectionEndpoints';
import { buildWorkOrderPrefill } from '../buildWorkOrderPrefill';

// The inspection is read here, because passing it through the cards would re-render all of them when it changes.
const CreateWorkOrderButton = ({
  title,
  inspectionId,
  question,
  answer,
  photos,
}) => {
  const navigation = useNavigation();
  const { data: inspection } = useGetInspectionQuery(inspectionId);

  const handlePress = () =>
    navigation.navigate('WorkOrderEdit', {
      prefill: buildWorkOrderPrefill({ inspection, question, answer, photos }),
    });

  return (
    <Button
      compact
      variant="secondary"
      icon="build-outline"
      title={title}
      onPress={handlePress}
    />
  );
};

export default CreateWorkOrderButton;
