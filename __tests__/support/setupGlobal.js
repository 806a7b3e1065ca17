import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startTestServer } from '../../dev/testing/testServer';

export default async () => {
  process.env.TEST_TEMP_DIRECTORY = mkdtempSync(
    path.join(tmpdir(), 'walkdown-jest-'),
  );
  global.stopTestServer = await startTestServer();
};
