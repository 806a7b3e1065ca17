import { screen } from '@testing-library/react-native';
import { startFakeServer } from '../../dev/testing/fakeServer';
import {
  addWorkOrder,
  waitForPendingCount,
} from '../support/pendingRecordSteps';
import { renderApp, setConnected } from '../support/renderApp';
import { signIn, syncNow } from '../support/shellSteps';

let fakeServer;

beforeAll(async () => {
  fakeServer = await startFakeServer();
});

afterAll(() => fakeServer.stop());

test('Partial failure: only the rejected record stays pending, with its error and Retry', async () => {
  await fakeServer.setSwitches({ rejectWorkOrder: true });
  const platform = renderApp();
  await signIn(fakeServer.login);
  await setConnected(platform, false);
  await addWorkOrder('Loose handrail');
  await addWorkOrder('Flickering light');
  await addWorkOrder('Blocked drain');
  await waitForPendingCount(3);

  await setConnected(platform, true);
  await syncNow();

  await waitForPendingCount(1);
  expect(
    await screen.findByText(/This account is not accepting work orders/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Retry/ })).toBeEnabled();
});
