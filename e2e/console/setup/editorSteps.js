import { getButton } from '../../steps/shell';
import { followLink, getField } from '../consolePage';
import { signInAsAdmin } from './setupSteps';

const buildSection = (title, texts) => ({
  title,
  questions: texts.map(text => ({ text, type: 'yesNo' })),
});

export const FIRE_CHECK = {
  name: 'Fire check',
  sections: [
    buildSection('Exits', ['Signs lit?', 'Doors clear?']),
    buildSection('Alarms', ['Panel normal?']),
  ],
};

export const openTemplate = async (page, name = FIRE_CHECK.name) => {
  await followLink(page, 'Templates');
  await followLink(page, name);
};

/** Resolves to a new site, whose only template is open in the editor. */
export const editFireCheck = async page => {
  const site = await signInAsAdmin(page, { templates: [FIRE_CHECK] });
  await openTemplate(page);
  return site;
};

export const startTemplate = async (page, name) => {
  await followLink(page, 'Templates');
  await followLink(page, 'New template');
  await getField(page, 'Template name').fill(name);
};

export const openQuestion = (page, text) =>
  page.getByRole('button', { name: text }).click();

export const chooseAnswerType = (page, label) =>
  page.getByRole('radio', { name: label }).check();

export const getQuestionTexts = (page, sectionNumber) =>
  page
    .getByRole('region', { name: `Section ${sectionNumber}`, exact: true })
    .locator('.question-text');

export const renameTemplate = (page, name) =>
  getField(page, 'Template name').fill(name);

export const waitUntilDraftSaved = page =>
  page.getByText('Draft saved').waitFor();

export const publishTemplate = async page => {
  await getButton(page, 'Publish').click();
  await page.getByText(/^Published version/).waitFor();
};
