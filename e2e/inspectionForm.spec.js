import { createTestSite } from '../dev/testing/testSite';
import {
  getQuestionCard,
  selectChip,
  startInspection,
  waitUntilSaved,
} from './steps/inspections';
import { getButton, signIn } from './steps/shell';
import { expect, test } from './support/fixtures';
import { restartApp } from './support/phone';

const SECTION_COUNT = 10;
const SECTION_LENGTH = 50;
const REQUIRED_NUMBER = 437;
const QUESTION_TYPES = ['yesNo', 'text', 'number', 'photo'];

const buildQuestion = number => ({
  text: `Item ${number}`,
  type: QUESTION_TYPES[number % QUESTION_TYPES.length],
  required: number === REQUIRED_NUMBER,
});

const startLongInspection = async openPhone => {
  const sections = Array.from(
    { length: SECTION_COUNT },
    (_section, sectionIndex) => ({
      title: `Floor ${sectionIndex + 1}`,
      questions: Array.from({ length: SECTION_LENGTH }, (_question, index) =>
        buildQuestion(sectionIndex * SECTION_LENGTH + index + 1),
      ),
    }),
  );
  const site = await createTestSite({
    templates: [{ name: 'Building survey', sections }],
  });
  const phone = await openPhone();
  await signIn(phone, site.getLogin());
  await startInspection(phone, {
    templateName: 'Building survey',
    accountName: 'Lakeview High School',
  });
  return phone;
};

test('Complete brings required question 437 of 500 fully into view', async ({
  openPhone,
}) => {
  const phone = await startLongInspection(openPhone);

  await getButton(phone, 'Complete').click();

  await expect(
    getQuestionCard(phone, `Item ${REQUIRED_NUMBER}`),
  ).toBeInViewport({ ratio: 1 });
});

test('the selected section chip follows the scroll position', async ({
  openPhone,
}) => {
  const phone = await startLongInspection(openPhone);
  await selectChip(phone, 'Floor 2');
  await getQuestionCard(phone, 'Item 51').hover();

  await expect(async () => {
    await phone.mouse.wheel(0, -300);
    await expect(
      phone.getByRole('tab', { name: 'Floor 1 0/50', selected: true }),
    ).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('every key of fast typing survives a restart', async ({ openPhone }) => {
  const text = 'Hairline crack above the north stairwell door';
  const phone = await startLongInspection(openPhone);
  const field = getQuestionCard(phone, 'Item 1').getByRole('textbox');

  await field.pressSequentially(text);
  await waitUntilSaved(phone);
  await restartApp(phone);

  await expect(field).toHaveValue(text);
});
