import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startTestServer } from '../../dev/testing/testServer';

// Jest warns of a leak if a worker takes 500 ms to exit, and that time grows with its heap. Under
// V8's default limit, a worker holds 2 GB of finished test files that were never collected.
const WORKER_NODE_OPTIONS = [
  '--max-old-space-size=640',
  `--require ${JSON.stringify(path.join(__dirname, 'exitWhenIdle.js'))}`,
].join(' ');

export default async ({ maxWorkers }) => {
  process.env.NODE_OPTIONS = `${WORKER_NODE_OPTIONS} ${process.env.NODE_OPTIONS ?? ''}`;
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
