import { getButton } from '../../steps/shell';
import {
  clickAndLoad,
  getField,
  openConsolePage,
  submitForm,
} from '../consolePage';
import {
  chooseAnswerType,
  renameTemplate,
  waitUntilDraftSaved,
} from './editorSteps';
import { uploadCsv } from './setupSteps';

const ACCOUNT_LINES = [
  'Buildings, spring term',
  '',
  'Site ID,Building,Street,City,Team',
  '0041,Harbor View Academy,12 Quay Street,Lakeview,Custodial',
  '0042,Pine Hill Annex,480 Pine Hill Road,Riverton,Night shift',
];
const INVALID_ACCOUNT_LINES = [
  ...ACCOUNT_LINES,
  ',Swimming pool,3 Lake Road',
  '0041,Field house,9 Park Lane',
];
const QUESTION_LINES = [
  'Category,Item,Type,Mandatory,Options,Min,Max,Unit',
  'Exits,Are all exit signs lit?,Pass/fail,Yes',
  'Exits,State of the fire doors,List,,Good | Worn | Broken',
  'Kitchen,Refrigerator temperature,Reading,Yes,,1,5,°C',
];

const openFirstRow = page =>
  clickAndLoad(page, page.locator('.row-link').first());

const checkRadio = (page, name) => page.getByRole('radio', { name }).check();

const previewImport = async (page, lines, fileName) => {
  await uploadCsv(page, lines, fileName);
  await submitForm(page, 'Check rows');
};

const editQuestion = async (page, text, answerType) => {
  await renameTemplate(page, 'Kitchen opening check');
  await getField(page, 'Question').fill(text);
  await chooseAnswerType(page, answerType);
  await waitUntilDraftSaved(page);
};

/** Each state is `[path, prepare?]`, where `prepare(page)` acts on the loaded page. */
export const EMPTY_SITE_STATES = {
  'templates-empty': ['/templates'],
  'schedules-empty': ['/schedules'],
  'schedule-no-template': ['/schedules/new'],
  'accounts-empty': ['/accounts'],
  'account-errors': ['/accounts/new', page => submitForm(page, 'Save account')],
  'groups-empty': ['/groups'],
  'group-errors': ['/groups/new', page => submitForm(page, 'Save group')],
  'person-last-admin': ['/people', openFirstRow],
  'person-errors': ['/people/new', page => submitForm(page, 'Save person')],
  'parties-empty': ['/parties'],
  'party-errors': [
    '/parties/new',
    async page => {
      await checkRadio(page, 'SMS');
      await submitForm(page, 'Save party');
    },
  ],
  'settings-stale': [
    '/settings',
    async page => {
      const otherPage = await page.context().newPage();
      await otherPage.goto(page.url());
      await getField(otherPage, 'Organisation name').fill('Hill District');
      await otherPage.getByLabel('Support address').fill('help@example.org');
      await submitForm(otherPage, 'Save settings');
      await otherPage.close();
      await submitForm(page, 'Save settings');
    },
  ],
  'settings-errors': [
    '/settings',
    async page => {
      await page.getByLabel('Survey link').fill('our survey');
      await submitForm(page, 'Save settings');
    },
  ],
};

export const RECORD_STATES = {
  templates: ['/templates'],
  'templates-deactivate': [
    '/templates',
    page =>
      getButton(page, /^Deactivate/)
        .first()
        .click(),
  ],
  editor: ['/templates', openFirstRow],
  'editor-question': [
    '/templates',
    async page => {
      await openFirstRow(page);
      await page.locator('.question-summary').first().click();
    },
  ],
  schedules: ['/schedules'],
  schedule: ['/schedules', openFirstRow],
  'schedule-errors': [
    '/schedules/new',
    async page => {
      await checkRadio(page, 'Weekly');
      await submitForm(page, 'Save schedule');
    },
  ],
  accounts: ['/accounts'],
  'accounts-no-match': ['/accounts?q=lighthouse'],
  account: ['/accounts', openFirstRow],
  people: ['/people'],
  person: ['/people', openFirstRow],
  groups: ['/groups'],
  group: ['/groups', openFirstRow],
  parties: ['/parties'],
  party: ['/parties', openFirstRow],
  settings: ['/settings'],
};

export const IMPORT_STATES = {
  'import-file': ['/templates/import'],
  'import-file-error': [
    '/accounts/import',
    page => uploadCsv(page, ['Name'], 'list.pdf'),
  ],
  'import-columns': [
    '/accounts/import',
    page => uploadCsv(page, ACCOUNT_LINES),
  ],
  'import-columns-error': [
    '/accounts/import',
    page => previewImport(page, ['Building,Key', 'Library,L1']),
  ],
  'import-accounts': [
    '/accounts/import',
    page => previewImport(page, ACCOUNT_LINES),
  ],
  'import-row-errors': [
    '/accounts/import',
    page => previewImport(page, INVALID_ACCOUNT_LINES),
  ],
  'import-no-rows': [
    '/accounts/import',
    page => previewImport(page, ['Name,Code']),
  ],
  'import-template': [
    '/templates/import',
    page => previewImport(page, QUESTION_LINES, 'safety_walk.csv'),
  ],
};

export const EDITOR_STATES = {
  'editor-new': ['/templates/new'],
  'editor-errors': [
    '/templates/new',
    async page => {
      await getButton(page, 'Publish').click();
      await getButton(page, 'Show me').waitFor();
    },
  ],
  'editor-choice': [
    '/templates/new',
    page => editQuestion(page, 'State of the floor', 'Choice'),
  ],
  'editor-number': [
    '/templates/new',
    page => editQuestion(page, 'Refrigerator temperature', 'Number'),
  ],
  'editor-undo': [
    '/templates/new',
    async page => {
      await getButton(page, 'Delete question').click();
      await waitUntilDraftSaved(page);
    },
  ],
  'editor-discard': [
    '/templates/new',
    async page => {
      await renameTemplate(page, 'Roof check');
      await waitUntilDraftSaved(page);
      await getButton(page, 'Discard draft').click();
    },
  ],
  'editor-offline': [
    '/templates/new',
    async page => {
      await page.route('**/draft', route => route.abort(), { times: 1 });
      await renameTemplate(page, 'Roof check');
      await page.getByText('The site can’t be reached').waitFor();
    },
  ],
  'editor-conflict': [
    '/templates/new',
    async page => {
      await editQuestion(page, 'Cleanliness of the worktops', 'Score');
      const otherPage = await page.context().newPage();
      await otherPage.goto(page.url());
      await renameTemplate(otherPage, 'Kitchen check');
      await waitUntilDraftSaved(otherPage);
      await otherPage.close();
      await renameTemplate(page, 'Morning kitchen check');
      await getButton(page, 'Replace theirs').waitFor();
    },
  ],
};

export const visitStates = async (page, site, states, onState) => {
  // Forms with errors ask before the page is left.
  page.on('dialog', dialog => dialog.accept());
  for (const [name, [path, prepare]] of Object.entries(states)) {
    await openConsolePage(page, site, path);
    await prepare?.(page);
    await onState(name);
  }
};
