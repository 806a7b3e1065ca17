import { screen, userEvent, within } from '@testing-library/react-native';
import { createTestSite } from '../../dev/testing/testSite';
import { renderApp, setConnected } from './renderApp';
import { openTab, pressButton, signIn } from './shellSteps';

export const TEMPLATE_NAME = 'Fire safety check';
export const ACCOUNT_NAME = 'Lakeview High School';
export const EXIT_QUESTION = { text: 'Are all exit signs lit?', type: 'yesNo' };

const getCardLabel = questionText => `Question: ${questionText}`;

export const getQuestionCard = questionText =>
  within(screen.getByLabelText(getCardLabel(questionText)));

export const findQuestionCard = async questionText =>
  within(await screen.findByLabelText(getCardLabel(questionText)));

export const queryQuestionCard = questionText =>
  screen.queryByLabelText(getCardLabel(questionText));

export const waitUntilSaved = () => screen.findByText('Saved on this phone');

export const chooseTemplate = async (templateName = TEMPLATE_NAME) => {
  await openTab('Inspections');
  await pressButton('New inspection');
  await screen.findByText('All templates');
  // A recently used template is listed twice.
  await userEvent.press(screen.getAllByText(templateName)[0]);
};

export const chooseTemplateAndAccount = async ({
  templateName,
  accountName = ACCOUNT_NAME,
} = {}) => {
  await chooseTemplate(templateName);
  await userEvent.press(await screen.findByText(accountName));
};

export const startInspection = async selection => {
  await chooseTemplateAndAccount(selection);
  await waitUntilSaved();
};

export const startDueInspection = async (templateName = TEMPLATE_NAME) => {
  await openTab('Inspections');
  await pressButton(new RegExp(`^Start ${templateName}`));
  await waitUntilSaved();
};

export const openDraft = async (templateName = TEMPLATE_NAME) => {
  await userEvent.press(await screen.findByText(templateName));
  await screen.findByRole('button', { name: 'Complete' });
};

export const answerQuestion = async (questionText, optionLabel) => {
  const card = await findQuestionCard(questionText);
  await userEvent.press(card.getByLabelText(optionLabel));
};

export const typeAnswer = async (questionText, text) => {
  const card = await findQuestionCard(questionText);
  await userEvent.type(card.getByLabelText('Answer'), text, { skipBlur: true });
};

export const addNote = async (questionText, note) => {
  const card = await findQuestionCard(questionText);
  await userEvent.press(card.getByRole('button', { name: 'Add note' }));
  await userEvent.paste(await card.findByLabelText('Note'), note);
};

export const createWorkOrderFromAnswer = async questionText => {
  const card = await findQuestionCard(questionText);
  await userEvent.press(
    card.getByRole('button', { name: 'Create work order' }),
  );
  await pressButton('Save');
  await screen.findByText('From inspection');
  await pressButton('Back');
  await screen.findByText(/^Work order created/);
};

export const completeInspection = async () => {
  await pressButton('Complete');
  await screen.findByText('Complete this inspection?');
  await pressButton('Complete');
  await screen.findByText('Inspection complete');
};

export const leaveForm = () => pressButton('Back');

export const leaveResult = () => pressButton('Done');

export const buildTemplateContent = questions => ({
  name: TEMPLATE_NAME,
  sections: [{ title: 'General', questions }],
});

export const buildNumberedQuestions = (questionCount, values) =>
  Array.from({ length: questionCount }, (_, index) => ({
    text: `Item ${index + 1}`,
    type: 'yesNo',
    ...values,
  }));

/** Signs the inspector in to `site`, and goes offline. */
export const signInAndGoOffline = async site => {
  const platform = renderApp();
  await signIn(site.getLogin());
  await setConnected(platform, false);
  return platform;
};

/** Shows the inspection list, offline, for a new site whose only template has `questions`. */
export const showInspectionList = async (questions = [EXIT_QUESTION]) => {
  const site = await createTestSite({
    templates: [buildTemplateContent(questions)],
  });
  return { site, platform: await signInAndGoOffline(site) };
};

export const showDraft = async questions => {
  const context = await showInspectionList(questions);
  await startInspection();
  return context;
};
