import { getButton, openTab } from './shell';

export const getQuestionCard = (page, questionText) =>
  page.getByRole('group', { name: `Question: ${questionText}`, exact: true });

export const waitUntilSaved = page =>
  page.getByText('Saved on this phone', { exact: true }).waitFor();

export const chooseTemplate = async (page, templateName) => {
  await openTab(page, 'Inspections');
  await getButton(page, 'New inspection').click();
  await page.getByRole('heading', { name: 'All templates' }).waitFor();
  // A recently used template is listed twice.
  await page.getByRole('button', { name: templateName }).first().click();
  await page.getByText('Step 2 of 2').waitFor();
};

export const startInspection = async (page, { templateName, accountName }) => {
  await chooseTemplate(page, templateName);
  await page.getByRole('button', { name: accountName }).click();
  await waitUntilSaved(page);
};

export const startDueInspection = async (page, templateName) => {
  await openTab(page, 'Inspections');
  await page.getByRole('button', { name: `Start ${templateName}` }).click();
  await waitUntilSaved(page);
};

const getQuestionControl = (page, questionText, label) =>
  getQuestionCard(page, questionText).getByLabel(label, { exact: true });

export const answerQuestion = (page, questionText, optionLabel) =>
  getQuestionControl(page, questionText, optionLabel).click();

export const typeAnswer = (page, questionText, text) =>
  getQuestionControl(page, questionText, 'Answer').fill(text);

export const addNote = async (page, questionText, note) => {
  await getQuestionControl(page, questionText, 'Add note').click();
  await getQuestionControl(page, questionText, 'Note').fill(note);
};

export const createWorkOrderFromAnswer = async (page, questionText) => {
  await getQuestionControl(page, questionText, 'Create work order').click();
  await getButton(page, 'Save').click();
  await page.getByText('From inspection').waitFor();
  await getButton(page, 'Back').click();
  await getQuestionCard(page, questionText)
    .getByText('Work order created')
    .waitFor();
};

export const completeInspection = async page => {
  await getButton(page, 'Complete').click();
  await getButton(page.getByRole('dialog'), 'Complete').click();
  await page.getByRole('heading', { name: 'Inspection complete' }).waitFor();
};

export const leaveForm = page => getButton(page, 'Back').click();

export const leaveResult = page => getButton(page, 'Done').click();

/** Presses the section or filter chip whose label starts with `label`. */
export const selectChip = (page, label) =>
  page.getByRole('tab', { name: new RegExp(`^${label}`) }).click();
