import { screen } from '@testing-library/react-native';
import { createTestSite } from '../../../dev/testing/testSite';
import { TAB_ROLE } from '../../../src/Components/tabRole';
import * as QuestionFrameModule from '../../../src/Screens/Inspections/Question/QuestionFrame';
import {
  addNote,
  answerQuestion,
  buildNumberedQuestions,
  completeInspection,
  createWorkOrderFromAnswer,
  findQuestionCard,
  getQuestionCard,
  leaveForm,
  queryQuestionCard,
  signInAndGoOffline,
  startInspection,
  TEMPLATE_NAME,
  typeAnswer,
  waitUntilSaved,
} from '../../support/inspectionSteps';
import { addPhoto } from '../../support/photoSteps';
import { openTab, pressButton } from '../../support/shellSteps';
import { openWorkOrder } from '../../support/workOrderSteps';

// Every render of a question's card renders its frame.
const frameSpy = jest.spyOn(QuestionFrameModule, 'default');

const listRenderedQuestions = () =>
  frameSpy.mock.calls.map(([props]) => props.text);

const showLongDraft = async type => {
  const questions = buildNumberedQuestions(500, { type });
  const sections = [
    { title: 'North', questions: questions.slice(0, 250) },
    { title: 'South', questions: questions.slice(250) },
  ];
  await signInAndGoOffline(
    await createTestSite({ templates: [{ name: TEMPLATE_NAME, sections }] }),
  );
  await startInspection();
  await jumpToSection('North');
  frameSpy.mockClear();
};

const jumpToSection = title => openTab(new RegExp(`^${title}`));

test('a form of 500 questions mounts only the cards near the top', async () => {
  await showLongDraft('yesNo');

  expect(screen.getAllByLabelText(/^Question: /).length).toBeLessThan(25);
});

test('answering one of 500 questions renders only its card, once', async () => {
  await showLongDraft('yesNo');

  await answerQuestion('Item 2', 'Yes');
  await waitUntilSaved();

  expect(listRenderedQuestions()).toEqual(['Item 2']);
});

test('adding a photo to one of 500 questions renders only its card', async () => {
  await showLongDraft('yesNo');

  await addPhoto(getQuestionCard('Item 2'));

  expect(listRenderedQuestions()).toEqual(['Item 2']);
});

test('an answer updates the progress of the form and of its section', async () => {
  await showLongDraft('yesNo');

  await answerQuestion('Item 2', 'Yes');

  expect(screen.getByText('1 of 500 answered')).toBeOnTheScreen();
  expect(screen.getByRole(TAB_ROLE, { name: 'North 1/250' })).toBeOnTheScreen();
});

test('a section chip jumps to its first question', async () => {
  await showLongDraft('yesNo');

  await jumpToSection('South');

  expect(await screen.findByText('Item 251')).toBeOnTheScreen();
  expect(screen.getByRole(TAB_ROLE, { name: 'South 0/250' })).toBeSelected();
});

describe('with recycled cells', () => {
  const typeAndScrollAway = async () => {
    await showLongDraft('text');
    await typeAnswer('Item 1', 'Rust');
    await addNote('Item 1', 'Near the valve');
    await jumpToSection('South');
    await findQuestionCard('Item 251');
  };

  test("no card shows another question's input", async () => {
    await typeAndScrollAway();

    expect(queryQuestionCard('Item 1')).toBeNull();
    expect(screen.queryByDisplayValue('Rust')).toBeNull();
    expect(screen.queryByLabelText('Note')).toBeNull();
  });

  test('a question has its input when it scrolls back into view', async () => {
    await typeAndScrollAway();

    await jumpToSection('North');

    const card = await findQuestionCard('Item 1');
    expect(card.getByLabelText('Answer')).toHaveDisplayValue('Rust');
    expect(card.getByLabelText('Note')).toHaveDisplayValue('Near the valve');
  });
});

test("a section's score on the result opens the answers at that section", async () => {
  await showLongDraft('yesNo');
  await completeInspection();

  await pressButton('South, Not scored');

  expect(await screen.findByText('Item 251')).toBeOnTheScreen();
});

test("a work order's link opens its inspection at the source question", async () => {
  await showLongDraft('yesNo');
  await jumpToSection('South');
  await answerQuestion('Item 251', 'No');
  await createWorkOrderFromAnswer('Item 251');
  await leaveForm();
  await openWorkOrder('Item 251');

  await pressButton('From inspection');

  const card = await findQuestionCard('Item 251');
  expect(card.getByRole('radio', { name: 'No' })).toBeChecked();
});
