import { fireEvent, screen } from '@testing-library/react-native';
import { createTestSite } from '../../../dev/testing/testSite';
import { TAB_ROLE } from '../../../src/Components/tabRole';
import {
  ACCOUNT_NAME,
  answerQuestion,
  buildTemplateContent,
  chooseTemplate,
  chooseTemplateAndAccount,
  EXIT_QUESTION,
  leaveForm,
  showDraft,
  showInspectionList,
  signInAndGoOffline,
  startInspection,
  TEMPLATE_NAME,
  waitUntilSaved,
} from '../../support/inspectionSteps';
import { setConnected } from '../../support/renderApp';
import { fillField, pressButton } from '../../support/shellSteps';

const TEMPLATE = buildTemplateContent([EXIT_QUESTION]);

const signInWithTemplates = async names =>
  signInAndGoOffline(
    await createTestSite({
      templates: names.map(name => ({ ...TEMPLATE, name })),
    }),
  );

test('with no templates, the picker prompts the user to sync', async () => {
  await setConnected(await signInWithTemplates([]), true);

  await pressButton('New inspection');

  expect(await screen.findByText('No templates yet')).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', { name: 'Sync now', disabled: false }),
  ).toBeOnTheScreen();
});

test('a recently used template is listed first', async () => {
  await signInWithTemplates(['Boiler check', 'Roof check']);
  await startInspection({ templateName: 'Roof check' });
  await leaveForm();

  await pressButton('New inspection');

  await screen.findByText('Recently used');
  const names = screen.getAllByText(/ check$/).map(text => text.props.children);
  expect(names).toEqual(['Roof check', 'Boiler check', 'Roof check']);
});

test('template search ignores case and accents', async () => {
  await signInWithTemplates(['Café hygiene', 'Roof check']);
  await pressButton('New inspection');

  await fillField('Search templates', 'CAFE');

  expect(await screen.findByText('Café hygiene')).toBeOnTheScreen();
  expect(screen.queryByText('Roof check')).toBeNull();
});

test('an account is found without its accents, and shows its code and address', async () => {
  const accounts = [
    { name: 'École Bellevue', code: 'EBV', address: '7 Rue Verte' },
  ];
  await signInAndGoOffline(
    await createTestSite({ templates: [TEMPLATE], accounts }),
  );
  await chooseTemplate(TEMPLATE_NAME);
  await fillField('Search accounts', 'college');
  await screen.findByText('No matches');

  await fillField('Search accounts', 'ECOLE');

  expect(await screen.findByText('EBV · 7 Rue Verte')).toBeOnTheScreen();
});

test('a double tap on an account creates one draft', async () => {
  await showInspectionList();
  await chooseTemplate();
  const account = await screen.findByText(ACCOUNT_NAME);

  fireEvent.press(account);
  fireEvent.press(account);
  await waitUntilSaved();
  await leaveForm();

  expect(
    await screen.findByRole(TAB_ROLE, { name: 'Drafts 1' }),
  ).toBeOnTheScreen();
});

describe('for a template and account that have a draft', () => {
  beforeEach(async () => {
    await showDraft();
    await answerQuestion(EXIT_QUESTION.text, 'No');
    await leaveForm();
    await chooseTemplateAndAccount();
  });

  test('the draft can be resumed', async () => {
    await pressButton('Resume draft');

    expect(await screen.findByRole('radio', { name: 'No' })).toBeChecked();
  });

  test('a second draft can be started', async () => {
    await pressButton('Start a new one');
    await waitUntilSaved();
    await leaveForm();

    expect(
      await screen.findByRole(TAB_ROLE, { name: 'Drafts 2' }),
    ).toBeOnTheScreen();
  });
});
