import { screen } from '@testing-library/react-native';
import {
  ACCOUNT_NAME,
  answerQuestion,
  completeInspection,
  createWorkOrderFromAnswer,
  EXIT_QUESTION,
  leaveResult,
  showDraft,
} from '../support/inspectionSteps';
import { setConnected } from '../support/renderApp';
import { pressButton, syncNow } from '../support/shellSteps';

describe('Work order from a failed answer', () => {
  test('the account is prefilled', async () => {
    await showDraft();
    await answerQuestion(EXIT_QUESTION.text, 'No');

    await pressButton('Create work order');

    expect(
      await screen.findByRole('button', { name: `Account, ${ACCOUNT_NAME}` }),
    ).toBeOnTheScreen();
  });

  test('the work order is linked to the inspection', async () => {
    const { site, platform } = await showDraft();
    await answerQuestion(EXIT_QUESTION.text, 'No');

    await createWorkOrderFromAnswer(EXIT_QUESTION.text);
    await completeInspection();
    await leaveResult();
    await setConnected(platform, true);
    await syncNow();

    const { workOrders, inspections, answers } = await site.getState();
    expect(workOrders).toMatchObject([
      {
        sourceInspectionId: inspections[0].id,
        sourceQuestionId: answers[0].questionId,
      },
    ]);
  });
});
