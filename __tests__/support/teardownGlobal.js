import { rmSync } from 'node:fs';

export default async () => {
  await Promise.all(global.testServers.map(server => server.stop()));
  rmSync(process.env.TEST_TEMP_DIRECTORY, { recursive: true });
};
