import { screen } from '@testing-library/react-native';
import {
  completeInspection,
  leaveResult,
  showDraft,
  typeAnswer,
  waitUntilSaved,
} from '../../support/inspectionSteps';
import { restartApp, setConnected } from '../../support/renderApp';
import { pressButton, syncNow } from '../../support/shellSteps';

const QUESTION = {
  text: 'Refrigerator temperature',
  type: 'number',
  unit: '°C',
  minValue: 1,
  maxValue: 5,
};

const showTypedNumber = async text => {
  const context = await showDraft([QUESTION]);
  await typeAnswer(QUESTION.text, text);
  await waitUntilSaved();
  return context;
};

test.each([
  ['2,5', 2.5],
  ['2.5', 2.5],
  ['-18', -18],
])(
  '%p survives a restart and reaches the site as %p',
  async (text, expectedValue) => {
    const { site, platform } = await showTypedNumber(text);

    await restartApp(platform);
    expect(await screen.findByLabelText('Answer')).toHaveDisplayValue(text);
    await completeInspection();
    await leaveResult();
    await setConnected(platform, true);
    await syncNow();

    expect((await site.getState()).answers).toMatchObject([
      { value: expectedValue },
    ]);
  },
);

test('an ambiguous number gets a message that gives both readings', async () => {
  // The thousands separator of the test machine's locale is never its decimal separator.
  const isCommaDecimal = (1.5).toLocaleString().includes(',');
  await showTypedNumber(isCommaDecimal ? '1.234' : '1,234');

  expect(
    screen.getByText(/^This can be read two ways\. Type 1234 or 1[.,]234/),
  ).toBeOnTheScreen();
});

test('a number that does not parse blocks Complete although the question is optional', async () => {
  await showTypedNumber('1.2.3');

  await pressButton('Complete');

  expect(await screen.findByText('Correct 1 answer first.')).toBeOnTheScreen();
});

test('a lone minus sign shows no error while the user types', async () => {
  await showTypedNumber('-');

  expect(screen.queryByText(/^Enter a number/)).toBeNull();
});

test('the sign button makes a number negative', async () => {
  await showTypedNumber('18');

  await pressButton('Change sign');

  expect(screen.getByLabelText('Answer')).toHaveDisplayValue('-18');
});

test('a number outside the allowed range offers a work order', async () => {
  await showTypedNumber('8');

  expect(
    screen.getByText('Outside the allowed range: 1 to 5 °C'),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Create work order' }),
  ).toBeOnTheScreen();
});

test('a number inside the allowed range offers no work order', async () => {
  await showTypedNumber('5');

  expect(
    screen.queryByRole('button', { name: 'Create work order' }),
  ).toBeNull();
});
