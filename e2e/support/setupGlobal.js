import { execFileSync } from 'node:child_process';
import { startTestServer } from '../../dev/testing/testServer';
import { startPreviewServer } from './previewServer';

export default async () => {
  execFileSync('npm', ['run', 'console:build']);
  // With PREVIEW_URL set to a running Metro, the tests skip the preview's build.
  const stopPreviewServer = process.env.PREVIEW_URL
    ? null
    : await startPreviewServer();
  const stopTestServer = await startTestServer();

  return async () => {
    stopPreviewServer?.();
    await stopTestServer();
  };
};
