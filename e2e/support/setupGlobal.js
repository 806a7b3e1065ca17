import { execFileSync } from 'node:child_process';
import { startTestServer } from '../../dev/testing/testServer';
import { startPreviewServer } from './previewServer';

export default async () => {
  execFileSync('npm', ['run', 'console:build']);
  const testServer = await startTestServer();
  process.env.TEST_SERVER_URL = testServer.url;
  // With PREVIEW_URL set to a running Metro, the tests skip the preview's build.
  const stopPreviewServer = process.env.PREVIEW_URL
    ? null
    : await startPreviewServer();

  return async () => {
    stopPreviewServer?.();
    await testServer.stop();
  };
};
