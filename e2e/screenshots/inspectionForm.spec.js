import {
  addNote,
  answerQuestion,
  chooseTemplate,
  completeInspection,
  createWorkOrderFromAnswer,
  getQuestionCard,
  leaveForm,
  leaveResult,
  selectChip,
  startInspection,
  typeAnswer,
} from '../steps/inspections';
import { addPhoto } from '../steps/photos';
import { setQueryFault } from '../steps/queryFaults';
import { getButton, syncNow } from '../steps/shell';
import { failRequests, SERVER_ERROR } from '../steps/siteFaults';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { goOffline } from '../support/phone';
import {
  answerExitQuestions,
  createInspectionSite,
  EXIT_SIGNS,
  FIRE_CHECK,
  LONG_CHECK,
  LONG_QUESTION,
  LONG_TEXT_SITE,
  openInspectorPhone,
} from './inspectionSite';
import { repeatToLength } from './repeatToLength';

const startFireCheck = async openPhone => {
  const phone = await openInspectorPhone(
    openPhone,
    await createInspectionSite(),
  );
  await startInspection(phone, FIRE_CHECK);
  return phone;
};

test('inspection form, result and answers', async ({ openPhone }) => {
  const phone = await startFireCheck(openPhone);
  await answerExitQuestions(phone);
  await addPhoto(phone, getQuestionCard(phone, EXIT_SIGNS));
  await answerQuestion(phone, 'Condition of fire doors', '4');
  await selectChip(phone, 'Exits');
  await captureScreen(phone, 'inspection-form');
  await createWorkOrderFromAnswer(phone, EXIT_SIGNS);

  await selectChip(phone, 'Sprinklers');
  await typeAnswer(phone, 'Riser pressure', '42.5');
  await answerQuestion(phone, 'Condition of pipework', '100');
  await captureScreen(phone, 'inspection-form-number-and-photo');

  await selectChip(phone, 'Alarms');
  await answerQuestion(phone, 'Alarm panel status', 'Normal');
  await answerQuestion(phone, 'Audibility in the gym', '6');
  await captureScreen(phone, 'inspection-form-choice-and-score');

  await getButton(phone, 'Complete').click();
  await captureScreen(phone, 'inspection-form-confirmation');
  await getButton(phone.getByRole('dialog'), 'Complete').click();
  await getButton(phone, 'View answers').waitFor();
  await captureScreen(phone, 'inspection-result');

  await getButton(phone, 'View answers').click();
  await captureScreen(phone, 'inspection-answers');
});

test('inspection form errors, offline', async ({ openPhone }) => {
  const phone = await startFireCheck(openPhone);
  await goOffline(phone);
  await getButton(phone, 'More options').click();
  await captureScreen(phone, 'inspection-form-menu');
  await getButton(phone, 'Cancel').click();

  await selectChip(phone, 'Sprinklers');
  await typeAnswer(phone, 'Riser pressure', '1,234');
  await typeAnswer(phone, 'Condition of pipework', '120');
  await captureScreen(phone, 'inspection-form-invalid-input');

  await getButton(phone, 'Complete').click();
  await captureScreen(phone, 'inspection-form-blocked');

  await setQueryFault(phone, { effect: 'fail', sqlText: 'UPDATE answers' });
  await answerQuestion(phone, EXIT_SIGNS, 'N/A');
  await captureScreen(phone, 'inspection-form-save-error');
  await leaveForm(phone);
  await captureScreen(phone, 'inspection-form-unsaved-guard');
});

test('inspection that follows a failed one', async ({ openPhone }) => {
  const phone = await startFireCheck(openPhone);
  await answerExitQuestions(phone);
  await createWorkOrderFromAnswer(phone, EXIT_SIGNS);
  await completeInspection(phone);
  await leaveResult(phone);
  await syncNow(phone);

  await chooseTemplate(phone, FIRE_CHECK.templateName);
  await captureScreen(phone, 'inspection-account-picker');
  await phone.getByRole('button', { name: FIRE_CHECK.accountName }).click();
  await answerQuestion(phone, 'Are all exit routes clear?', 'Yes');
  await answerQuestion(phone, EXIT_SIGNS, 'No');
  await captureScreen(phone, 'inspection-form-previous-failure');

  await answerQuestion(phone, 'Condition of fire doors', '5');
  await completeInspection(phone);
  await captureScreen(phone, 'inspection-result-score-change');
});

test('inspection that loads, fails to load and is not scored', async ({
  openPhone,
}) => {
  const phone = await openInspectorPhone(
    openPhone,
    await createInspectionSite(),
  );
  await chooseTemplate(phone, 'Restroom check');
  await setQueryFault(phone, {
    effect: 'delay',
    sqlText: 'previousScorePercent',
  });
  await phone.getByRole('button', { name: FIRE_CHECK.accountName }).click();
  await phone
    .getByRole('heading', { name: 'Inspection', exact: true })
    .waitFor();
  await captureScreen(phone, 'inspection-form-loading');

  await setQueryFault(phone, {
    effect: 'fail',
    sqlText: 'previousScorePercent',
  });
  await getButton(phone, 'Try again').waitFor();
  await captureScreen(phone, 'inspection-form-error');

  await setQueryFault(phone, {});
  await getButton(phone, 'Try again').click();
  await answerQuestion(phone, 'Overall condition', 'N/A');
  await captureScreen(phone, 'inspection-form-one-section');
  await failRequests(phone, '**/inspections', SERVER_ERROR);
  await completeInspection(phone);
  await phone.getByText("This inspection hasn't reached the site").waitFor();
  await captureScreen(phone, 'inspection-result-not-scored-upload-failed');
});

test('inspection with the longest text', async ({ openPhone }) => {
  const phone = await openInspectorPhone(
    openPhone,
    await createInspectionSite(LONG_TEXT_SITE),
  );
  await chooseTemplate(phone, LONG_CHECK.templateName);
  await captureScreen(phone, 'inspection-account-picker-longest-text');
  await phone.getByRole('button', { name: LONG_CHECK.accountName }).click();
  await typeAnswer(phone, 'Airflow', '99999.5');
  await captureScreen(phone, 'inspection-form-longest-text');

  await addNote(
    phone,
    'Airflow',
    repeatToLength('The fan belt is loose. ', 2010),
  );
  await captureScreen(phone, 'inspection-form-note-too-long');
  await phone.getByLabel('Note', { exact: true }).fill('');
  await selectChip(phone, 'Surfaces');
  await answerQuestion(phone, LONG_QUESTION, 'No');
  await completeInspection(phone);
  await captureScreen(phone, 'inspection-result-longest-text');

  await getButton(phone, 'View answers').click();
  await captureScreen(phone, 'inspection-answers-longest-text');

  await getButton(phone, 'Back').click();
  await leaveResult(phone);
  await startInspection(phone, LONG_CHECK);
  await leaveForm(phone);
  await captureScreen(phone, 'inspection-list-longest-text');

  await getButton(phone, 'New inspection').click();
  await captureScreen(phone, 'inspection-template-picker-longest-text');
});

test('inspection that is no longer on the phone', async ({ openPhone }) => {
  const phone = await openInspectorPhone(
    openPhone,
    await createInspectionSite(),
  );
  await chooseTemplate(phone, FIRE_CHECK.templateName);
  await setQueryFault(phone, {
    effect: 'empty',
    sqlText: 'previousScorePercent',
  });

  await phone.getByRole('button', { name: FIRE_CHECK.accountName }).click();
  await getButton(phone, 'Go back').waitFor();

  await captureScreen(phone, 'inspection-form-missing');
});
