import PhotoProvider from '../../Components/Photos/PhotoProvider';
import { useGetInspectionQuery } from '../../Store/inspectionEndpoints';
import CompletedAnswers from './Form/CompletedAnswers';
import DraftForm from './Form/DraftForm';
import InspectionPlaceholder from './InspectionPlaceholder';

const InspectionFormScreen = ({ route }) => {
  const { inspectionId, sectionId } = route.params;
  const query = useGetInspectionQuery(inspectionId);
  const inspection = query.currentData;

  if (!inspection) {
    return <InspectionPlaceholder query={query} />;
  }
  return (
    <PhotoProvider>
      {inspection.status === 'draft' ? (
        <DraftForm inspection={inspection} />
      ) : (
        <CompletedAnswers
          inspection={inspection}
          initialSectionId={sectionId}
        />
      )}
    </PhotoProvider>
  );
};

export default InspectionFormScreen;
