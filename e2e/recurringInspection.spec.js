import { addDailySchedule, signInAsAdmin } from './console/setup/setupSteps';
import {
  addNote,
  answerQuestion,
  completeInspection,
  createWorkOrderFromAnswer,
  getQuestionCard,
  leaveResult,
  startDueInspection,
} from './steps/inspections';
import { getTab, signIn, syncNow } from './steps/shell';
import { expect, test } from './support/fixtures';
import { goOffline, goOnline } from './support/phone';

const TEMPLATE_NAME = 'Exit check';
const QUESTION_TEXT = 'Are all exit signs lit?';
const NOTE = 'The sign at the gym door is dark.';
const TIME_ZONE = 'America/Chicago';

test('the next occurrence shows the earlier failure and its open work order on another phone, offline', async ({
  page,
  openPhone,
}) => {
  const questions = [{ text: QUESTION_TEXT, type: 'yesNo' }];
  const site = await signInAsAdmin(page, {
    settings: { timeZone: TIME_ZONE },
    templates: [
      { name: TEMPLATE_NAME, sections: [{ title: 'Exits', questions }] },
    ],
  });
  await addDailySchedule(page, {
    templateName: TEMPLATE_NAME,
    accountName: site.accounts[0].name,
  });

  await test.step('fail the check that is due today, offline, then sync', async () => {
    const firstPhone = await openPhone({ timezoneId: TIME_ZONE });
    await signIn(firstPhone, site.getLogin('inspector'));
    await goOffline(firstPhone);
    await startDueInspection(firstPhone, TEMPLATE_NAME);
    await answerQuestion(firstPhone, QUESTION_TEXT, 'No');
    await addNote(firstPhone, QUESTION_TEXT, NOTE);
    await createWorkOrderFromAnswer(firstPhone, QUESTION_TEXT);
    await completeInspection(firstPhone);
    await leaveResult(firstPhone);
    await goOnline(firstPhone);
    await syncNow(firstPhone);
    await expect(getTab(firstPhone, 'Sync')).toHaveAccessibleName('Sync');
  });

  const secondPhone = await openPhone({ timezoneId: TIME_ZONE });
  await signIn(secondPhone, site.getLogin('technician'));
  await goOffline(secondPhone);
  await expect(secondPhone.getByText('Due tomorrow')).toBeVisible();
  await startDueInspection(secondPhone, TEMPLATE_NAME);

  const questionCard = getQuestionCard(secondPhone, QUESTION_TEXT);
  await expect(questionCard).toContainText('Failed last time');
  await expect(questionCard).toContainText(NOTE);
  await expect(
    questionCard.getByRole('button', { name: /WO-\d+ is still open/ }),
  ).toBeVisible();
});
