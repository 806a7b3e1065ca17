import { screen } from '@testing-library/react-native';
import { TAB_ROLE } from '../../src/Components/tabRole';
import {
  answerQuestion,
  completeInspection,
  getQuestionCard,
  leaveResult,
  showDraft,
  typeAnswer,
} from '../support/inspectionSteps';
import { addPhoto } from '../support/photoSteps';
import { getPendingBadgeCount } from '../support/shellSteps';

test('Offline inspection: it is saved as completed, and the pending badge shows 1', async () => {
  await showDraft([
    { text: 'Are exits clear?', type: 'yesNo', required: true },
    { text: 'Fire doors', type: 'score', maxScore: 5, required: true },
    { text: 'Name of the escort', type: 'text', required: true },
    { text: 'Riser pressure', type: 'number', required: true },
    {
      text: 'Alarm panel',
      type: 'choice',
      choices: ['Normal', 'Fault'],
      required: true,
    },
    { text: 'Service tag', type: 'photo', required: true },
  ]);

  await answerQuestion('Are exits clear?', 'Yes');
  await answerQuestion('Fire doors', '4');
  await typeAnswer('Name of the escort', 'Dana');
  await typeAnswer('Riser pressure', '65');
  await answerQuestion('Alarm panel', 'Normal');
  await addPhoto(getQuestionCard('Service tag'));
  await completeInspection();
  await leaveResult();

  expect(
    await screen.findByRole(TAB_ROLE, { name: 'Completed 1' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Waiting to upload')).toBeOnTheScreen();
  expect(getPendingBadgeCount()).toBe(1);
});
