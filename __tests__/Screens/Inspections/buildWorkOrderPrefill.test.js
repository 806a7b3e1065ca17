import { buildWorkOrderPrefill } from '../../../src/Screens/Inspections/buildWorkOrderPrefill';

const buildPrefill = (question, answer = { value: false }) =>
  buildWorkOrderPrefill({
    inspection: { templateName: 'Pool log' },
    question: { type: 'yesNo', ...question },
    answer,
    photos: [],
  });

test('a question too short for a title gets the template name too', () => {
  expect(buildPrefill({ text: 'pH' }).title).toBe('pH: Pool log');
});

test('a long title is cut between code points', () => {
  expect(buildPrefill({ text: '🔥'.repeat(130) }).title).toBe(
    `${'🔥'.repeat(119)}…`,
  );
});

test('the description has the reading, the allowed range and the note', () => {
  const question = {
    text: 'Freezer',
    type: 'number',
    unit: '°C',
    maxValue: -18,
  };

  const { description } = buildPrefill(question, {
    value: -9,
    note: 'Door seal is torn. ',
  });

  expect(description).toBe(
    'Freezer\nAnswer: -9 °C\nAllowed range: -18 °C or below\nDoor seal is torn.',
  );
});
