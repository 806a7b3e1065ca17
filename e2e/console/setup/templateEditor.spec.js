import { getButton } from '../../steps/shell';
import { expect, test } from '../../support/fixtures';
import { getField } from '../consolePage';
import {
  chooseAnswerType,
  editFireCheck,
  getQuestionTexts,
  openQuestion,
  publishTemplate,
} from './editorSteps';

const listQuestions = template =>
  template.sections.flatMap(section => section.questions);

const listPublishedQuestions = async site =>
  listQuestions((await site.getState()).templates[0]);

let site;

test.beforeEach(async ({ page }) => {
  site = await editFireCheck(page);
});

test('a number question is published with its unit and range', async ({
  page,
}) => {
  await openQuestion(page, 'Signs lit?');
  await chooseAnswerType(page, 'Number');
  await getField(page, 'Minimum').fill('-18');
  await getField(page, 'Maximum').fill('2.5');
  await getField(page, 'Unit').fill('°C');
  await publishTemplate(page);

  const [question] = await listPublishedQuestions(site);
  expect(question).toMatchObject({
    type: 'number',
    minValue: -18,
    maxValue: 2.5,
    unit: '°C',
  });
});

test('a choice question is published with its failed choices', async ({
  page,
}) => {
  await openQuestion(page, 'Signs lit?');
  await chooseAnswerType(page, 'Choice');
  await getField(page, 'Choice 1').pressSequentially('Good\nWorn\nBroken\n');
  await getField(page, 'Choice 3 fails').check();
  await publishTemplate(page);

  const [question] = await listPublishedQuestions(site);
  expect(question).toMatchObject({
    choices: ['Good', 'Worn', 'Broken'],
    failedChoices: ['Broken'],
  });
});

test('a score question is published with its top score and weight', async ({
  page,
}) => {
  await openQuestion(page, 'Signs lit?');
  await chooseAnswerType(page, 'Score');
  await getField(page, 'Top score').fill('10');
  await getField(page, 'Weight').fill('1,5');
  await publishTemplate(page);

  const [question] = await listPublishedQuestions(site);
  expect(question).toMatchObject({ type: 'score', maxScore: 10, weight: 1.5 });
});

test('a reworded and moved question keeps its id in the next version', async ({
  page,
}) => {
  const [{ id }] = listQuestions(site.templates[0]);

  await openQuestion(page, 'Signs lit?');
  await getField(page, 'Question').fill('Beacons lit?');
  await getField(page, 'Move to section').selectOption('Alarms');
  await publishTemplate(page);

  expect((await listPublishedQuestions(site)).at(-1)).toMatchObject({
    id,
    text: 'Beacons lit?',
  });
});

test('a duplicated question gets an id of its own', async ({ page }) => {
  await openQuestion(page, 'Signs lit?');
  await getButton(page, 'Duplicate question').click();
  await publishTemplate(page);

  const [original, copy] = await listPublishedQuestions(site);
  expect(copy).toEqual({
    ...original,
    id: expect.not.stringMatching(original.id),
  });
});

test('pasting several lines adds a question for each', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(() =>
    navigator.clipboard.writeText('Bells ring?\r\n\r\nBattery charged?'),
  );
  await getButton(page, 'Add question').last().click();

  await page.keyboard.press('ControlOrMeta+V');
  await getButton(page, 'Done').click();

  await expect(getQuestionTexts(page, 2)).toHaveText([
    'Panel normal?',
    'Bells ring?',
    'Battery charged?',
  ]);
});

test('arrow keys move a question down into the next section', async ({
  page,
}) => {
  await getButton(page, 'Reorder question 1.1').press('ArrowDown');
  await page.keyboard.press('ArrowDown');

  await expect(getQuestionTexts(page, 2)).toHaveText([
    'Signs lit?',
    'Panel normal?',
  ]);
  await expect(getButton(page, 'Reorder question 2.1')).toBeFocused();
});

test('dragging moves a question above another', async ({ page }) => {
  await getButton(page, 'Reorder question 2.1').dragTo(
    getButton(page, 'Reorder question 1.2'),
    { targetPosition: { x: 20, y: 5 } },
  );

  await expect(getQuestionTexts(page, 1)).toHaveText([
    'Signs lit?',
    'Panel normal?',
    'Doors clear?',
  ]);
});

test('a section moves with its questions', async ({ page }) => {
  await getButton(page, 'Move section 2 up').press('Enter');

  await expect(getQuestionTexts(page, 1)).toHaveText(['Panel normal?']);
});

test('Undo restores deletions, latest first', async ({ page }) => {
  await openQuestion(page, 'Signs lit?');
  await getButton(page, 'Delete question').click();
  await getButton(page, 'Delete section 1').click();

  await getButton(page, 'Undo').click();
  await getButton(page, 'Undo').click();

  await expect(getQuestionTexts(page, 1)).toHaveText([
    'Signs lit?',
    'Doors clear?',
  ]);
});

test('publishing an invalid template focuses its first error', async ({
  page,
}) => {
  await openQuestion(page, 'Panel normal?');
  await getField(page, 'Weight').fill('heavy');
  await openQuestion(page, 'Signs lit?');

  await getButton(page, 'Publish').click();

  await expect(getField(page, 'Weight')).toBeFocused();
  await expect(getField(page, 'Weight')).toHaveAccessibleDescription(
    'Enter a weight from 0 to 1,000.',
  );
});
