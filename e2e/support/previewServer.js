import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import serveStaticFile from 'serve-handler';
import { EXPO_ENVIRONMENT } from '../../scripts/expoEnvironment';

/**
 * Builds the preview, serves it on a free port, and resolves to a function that stops it.
 * Its URL goes into PREVIEW_URL, which worker processes inherit.
 */
export const startPreviewServer = async () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'walkdown-preview-'));
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory],
    {
      cwd: 'dev/preview',
      env: { ...process.env, ...EXPO_ENVIRONMENT },
      stdio: 'pipe',
      encoding: 'utf8',
    },
  );

  const server = createServer((request, response) =>
    serveStaticFile(request, response, { public: outputDirectory }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.PREVIEW_URL = `http://localhost:${server.address().port}`;

  return () => {
    server.close();
    rmSync(outputDirectory, { recursive: true });
  };
};
