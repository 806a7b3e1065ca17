import { startPythonServer } from './startPythonServer';

/** Starts dev/testing/server.py. `createTestSite` uses the server that TEST_SERVER_URL names. */
export const startTestServer = async () => {
  const { url, child, exit } = await startPythonServer('dev.testing.server');

  const stop = async () => {
    child.stdin.end();
    await exit;
  };
  return { url, stop };
};
