import { screen } from '@testing-library/react-native';
import {
  answerQuestion,
  buildNumberedQuestions,
  completeInspection,
  showDraft,
} from '../support/inspectionSteps';

test('Scoring: yes, no and N/A give a score of 50.0%', async () => {
  await showDraft(buildNumberedQuestions(3, { type: 'yesNo', weight: 1 }));
  await answerQuestion('Item 1', 'Yes');
  await answerQuestion('Item 2', 'No');
  await answerQuestion('Item 3', 'N/A');

  await completeInspection();

  expect(screen.getByLabelText('Score 50.0%')).toBeOnTheScreen();
});
