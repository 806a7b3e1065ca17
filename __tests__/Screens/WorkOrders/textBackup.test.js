import { screen } from '@testing-library/react-native';
import { enterBackground, returnToForeground } from '../../support/appState';
import { restartApp } from '../../support/renderApp';
import { fillField, pressButton } from '../../support/shellSteps';
import {
  openWorkOrder,
  showWorkOrderOffline,
  WORK_ORDER_TITLE,
} from '../../support/workOrderSteps';

const TEXT = 'Replaced the washer.';

let platform;

beforeEach(async () => {
  ({ platform } = await showWorkOrderOffline());
});

const restartAndOpenWorkOrder = async () => {
  await restartApp(platform);
  await openWorkOrder(WORK_ORDER_TITLE);
};

test('a typed resolution survives the end of the app in the background', async () => {
  await pressButton('Close');
  await fillField('Resolution', TEXT);
  await enterBackground();

  await restartAndOpenWorkOrder();
  await pressButton('Close');

  expect(await screen.findByDisplayValue(TEXT)).toBeOnTheScreen();
});

test('an unsent comment survives the end of the app in the background', async () => {
  await fillField('Add comment', TEXT);
  await enterBackground();

  await restartAndOpenWorkOrder();

  expect(await screen.findByDisplayValue(TEXT)).toBeOnTheScreen();
});

test('a comment that was sent after a return to the app is not restored', async () => {
  await fillField('Add comment', TEXT);
  await enterBackground();
  await returnToForeground();
  await pressButton('Send comment');
  await screen.findByText(TEXT);

  await restartAndOpenWorkOrder();

  await screen.findByText(TEXT);
  expect(screen.getByLabelText('Add comment')).toHaveDisplayValue('');
});
