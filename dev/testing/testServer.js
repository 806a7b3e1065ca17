import { startPythonServer } from './startPythonServer';

/**
 * Starts dev/testing/server.py and resolves to a function that stops it.
 * Its URL goes into TEST_SERVER_URL, which worker processes inherit.
 */
export const startTestServer = async () => {
  const { url, child, exit } = await startPythonServer('dev.testing.server');
  process.env.TEST_SERVER_URL = url;

  return async () => {
    child.stdin.end();
    await exit;
  };
};
