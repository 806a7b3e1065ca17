import Button from '../../Components/Button';
import ListRow from '../../Components/ListRow';
import RowGroup from '../../Components/RowGroup';
import Screen from '../../Components/Screen';
import Section from '../../Components/Section';
import { findFailedQuestions, listQuestions } from '../../Domain/answerRules';
import { useGetInspectionQuery } from '../../Store/inspectionEndpoints';
import InspectionPlaceholder from './InspectionPlaceholder';
import FailedAnswerRow from './Result/FailedAnswerRow';
import ResultSummary from './Result/ResultSummary';
import SectionScores from './Result/SectionScores';

const InspectionResultScreen = ({ navigation, route }) => {
  const { inspectionId } = route.params;
  const query = useGetInspectionQuery(inspectionId);
  const inspection = query.currentData;

  // Directly after completion, the cache holds the draft until it has reloaded.
  if (!inspection || inspection.status === 'draft') {
    return <InspectionPlaceholder query={query} />;
  }

  const failedQuestions = findFailedQuestions(
    listQuestions(inspection.sections),
    inspection.answersByQuestionId,
  );
  const openAnswers = sectionId =>
    navigation.navigate('InspectionForm', { inspectionId, sectionId });

  return (
    <Screen
      scroll
      title={inspection.templateName}
      subtitle={inspection.accountName}
      back="arrow"
      footer={
        <>
          <Button
            grow
            variant="secondary"
            title="View answers"
            onPress={() => openAnswers()}
          />
          <Button grow title="Done" onPress={navigation.goBack} />
        </>
      }
    >
      {inspection.syncError && (
        <ListRow
          icon="alert-circle-outline"
          tone="error"
          title="This inspection hasn't reached the site"
          subtitle="Open Sync to see why and retry"
          onPress={() => navigation.popTo('Home', { screen: 'Sync' })}
        />
      )}
      <ResultSummary inspection={inspection} />
      <SectionScores inspection={inspection} onSectionPress={openAnswers} />
      {failedQuestions.length > 0 && (
        <Section title="Needs attention">
          <RowGroup>
            {failedQuestions.map(question => (
              <FailedAnswerRow
                key={question.id}
                inspection={inspection}
                question={question}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
};

export default InspectionResultScreen;
