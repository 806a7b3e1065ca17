import { rmSync } from 'node:fs';

export default async () => {
  await global.stopTestServer();
  rmSync(process.env.TEST_TEMP_DIRECTORY, { recursive: true });
};
