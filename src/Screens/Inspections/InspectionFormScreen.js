import PhotoProvider from '../../Components/Photos/PhotoProvider';
import { useGetInspectionQuery } from '../../Store/inspectionEndpoints';
import CompletedAnswers from './Form/CompletedAnswers';
import DraftForm from './Form/DraftForm';
import InspectionPlaceholder from './InspectionPlaceholder';

const InspectionFormScreen = ({ route }) => {
  const { inspectionId, sectionId, questionId } = route.params;
  const initialItemId = questionId ?? sectionId;
  const query = useGetInspectionQuery(inspectionId);
  const inspection = query.currentData;

  if (!inspection) {
    return <InspectionPlaceholder query={query} />;
  }
  return (
    <PhotoProvider>
      {inspection.status === 'draft' ? (
        <DraftForm inspection={inspection} initialItemId={initialItemId} />
      ) : (
        <CompletedAnswers
          inspection={inspection}
          initialItemId={initialItemId}
        />
      )}
    </PhotoProvider>
  );
};

export default InspectionFormScreen;
