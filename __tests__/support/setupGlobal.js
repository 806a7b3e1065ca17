import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startTestServer } from '../../dev/testing/testServer';

export default async ({ maxWorkers }) => {
  process.env.TEST_TEMP_DIRECTORY = mkdtempSync(
    path.join(tmpdir(), 'walkdown-jest-'),
  );
  // A Python process uses one core, so workers that shared a server would wait for each other.
  global.testServers = await Promise.all(
    Array.from({ length: maxWorkers }, startTestServer),
  );
  process.env.TEST_SERVER_URLS = JSON.stringify(
    global.testServers.map(server => server.url),
  );
};
