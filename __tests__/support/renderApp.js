import { act, configure, render, screen } from '@testing-library/react-native';
import { setTimeout as sleep } from 'node:timers/promises';
import App from '../../App';
import { createFakePlatform } from '../../dev/fakes/createFakePlatform';

// Queries wait for real HTTP requests and real SQLite commits.
configure({ asyncUtilTimeout: 20_000 });

// react-native-actions-sheet does not cancel its closing timer on unmount, and the callback throws
// once Jest has torn the environment down.
const SHEET_CLOSE_DURATION_MS = 200;
afterAll(() => sleep(SHEET_CLOSE_DURATION_MS));

/** Renders the whole app, and returns the fake platform that it runs on. */
export const renderApp = (platform = createFakePlatform()) => {
  render(<App platform={platform} />);
  return platform;
};

/** Ends the app as the OS does, then launches it on the same files and keychain. */
export const restartApp = async platform => {
  await screen.unmountAsync();
  platform.database.terminateConnection();
  renderApp(platform);
};

export const setConnected = (platform, isConnected) =>
  act(async () => platform.network.setConnected(isConnected));
