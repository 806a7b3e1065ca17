import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startTestServer } from '../../dev/testing/testServer';

// Under V8's default limit, a worker collects 2 GB of finished test files only when it exits. That
// takes longer than the 500 ms after which Jest kills it and warns of a leak.
const WORKER_HEAP_OPTION = '--max-old-space-size=1024';

export default async ({ maxWorkers }) => {
  process.env.NODE_OPTIONS = `${WORKER_HEAP_OPTION} ${process.env.NODE_OPTIONS ?? ''}`;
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
