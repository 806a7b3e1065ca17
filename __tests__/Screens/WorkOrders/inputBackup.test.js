import { screen } from '@testing-library/react-native';
import { enterBackground, returnToForeground } from '../../support/appState';
import { restartApp, setConnected } from '../../support/renderApp';
import { fillField, openTab, pressButton } from '../../support/shellSteps';
import {
  expectSiteWorkOrder,
  fillNewWorkOrder,
  openWorkOrder,
  showWorkOrderOffline,
  WORK_ORDER_TITLE,
} from '../../support/workOrderSteps';

const TEXT = 'Replaced the washer.';

let site;
let platform;
let workOrderId;

beforeEach(async () => {
  ({ site, platform, workOrderId } = await showWorkOrderOffline());
});

const restartAndOpenWorkOrder = async () => {
  await restartApp(platform);
  await openWorkOrder(WORK_ORDER_TITLE);
};

test('a typed resolution survives termination in the background', async () => {
  await pressButton('Close');
  await fillField('Resolution', TEXT);
  await enterBackground();

  await restartAndOpenWorkOrder();
  await pressButton('Close');

  expect(await screen.findByDisplayValue(TEXT)).toBeOnTheScreen();
});

test('an unsent comment survives termination in the background', async () => {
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

test('a new order survives termination in the background', async () => {
  await pressButton('Back');
  await fillNewWorkOrder({ title: TEXT, accountName: 'Cedar Park Elementary' });
  await enterBackground();

  await restartApp(platform);
  await openTab('Work Orders');
  await pressButton('New work order');

  expect(await screen.findByDisplayValue(TEXT)).toBeOnTheScreen();
  expect(await screen.findByText('Cedar Park Elementary')).toBeOnTheScreen();
});

describe('an edit that was terminated in the background', () => {
  beforeEach(async () => {
    await pressButton('Edit');
    await fillField('Description', TEXT);
    await enterBackground();
    await restartAndOpenWorkOrder();
  });

  const restoreEdit = async () => {
    await pressButton('Edit');
    await screen.findByDisplayValue(TEXT);
  };

  test('reaches the site once it is restored and saved', async () => {
    await setConnected(platform, true);
    await restoreEdit();

    await pressButton('Save');

    await expectSiteWorkOrder(site, { description: TEXT });
  });

  test('asks before it is discarded', async () => {
    await restoreEdit();

    await pressButton('Cancel');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('conflicts with a change that the site made meanwhile', async () => {
    await site.editWorkOrder(workOrderId, { description: 'Plumber booked.' });
    await setConnected(platform, true);
    await screen.findByText('Plumber booked.');
    await restoreEdit();

    await pressButton('Save');

    expect(await screen.findByLabelText(`Yours: ${TEXT}`)).toBeOnTheScreen();
  });
});
