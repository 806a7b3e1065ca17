// Writes the OpenAPI file and the app's API types. With --check, fails if either is stale.
const { execFileSync } = require('node:child_process');
const { readFileSync, writeFileSync } = require('node:fs');
const { requirePython } = require('./paths');

const runCommand = (command, commandArguments, input) =>
  execFileSync(command, commandArguments, { input, encoding: 'utf8' });

const openApiJson = runCommand(requirePython(), ['-m', 'walkdown.api.openapi']);
const contentsByPath = {
  'server/openapi.json': openApiJson,
  'src/API/schema.d.ts': runCommand('npx', ['openapi-typescript'], openApiJson),
};

for (const [filePath, contents] of Object.entries(contentsByPath)) {
  if (!process.argv.includes('--check')) {
    writeFileSync(filePath, contents);
    console.log(`Wrote ${filePath}`);
  } else if (readFileSync(filePath, 'utf8') === contents) {
    console.log(`${filePath} is up to date`);
  } else {
    console.error(`${filePath} is stale. Run: npm run api:generate`);
    process.exitCode = 1;
  }
}
