import { useNavigation } from '@react-navigation/native';
import DetailField from '../../../Components/DetailField';

const SourceInspectionField = ({ workOrder }) => {
  const navigation = useNavigation();
  const inspectionId = workOrder.sourceInspectionId;

  // Returns to the form if it is already in the stack, so that a draft never has two editors.
  const openInspection = () => {
    const { routes, index } = navigation.getState();
    const formIndex = routes.findIndex(
      route =>
        route.name === 'InspectionForm' &&
        route.params.inspectionId === inspectionId,
    );
    if (formIndex === -1) {
      navigation.navigate('InspectionForm', {
        inspectionId,
        questionId: workOrder.sourceQuestionId,
      });
    } else {
      navigation.pop(index - formIndex);
    }
  };

  return (
    <DetailField
      label="From inspection"
      value={workOrder.sourceTemplateName ?? 'Inspection'}
      onPress={workOrder.hasSourceInspection ? openInspection : undefined}
    />
  );
};

export default SourceInspectionField;
