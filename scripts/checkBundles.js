// Builds both release bundles, checks that they hold nothing from dev/, and compiles them for Hermes.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const { mkdirSync, readFileSync, statSync } = require('node:fs');
const path = require('node:path');
const { EXPO_ENVIRONMENT } = require('./expoEnvironment');

const OUTPUT_DIRECTORY = 'build/bundles';
const HERMES_COMPILER_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const buildBundle = (platform, bundlePath) =>
  execFileSync(
    'npx',
    [
      'expo',
      'export:embed',
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--platform=${platform}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { env: { ...process.env, ...EXPO_ENVIRONMENT }, stdio: 'inherit' },
  );

const checkSources = sourceMapPath => {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  assert(
    sources.includes('/src/Platform/secureStorage.js'),
    `${sourceMapPath} does not list the native adapters`,
  );
  const devSources = sources.filter(source => source.startsWith('/dev/'));
  assert.deepEqual(devSources, [], `${sourceMapPath} lists ${devSources}`);
};

const compileBytecode = bundlePath => {
  const bytecodePath = `${bundlePath}.hbc`;
  const options = ['-emit-binary', '-O', '-w', `-out=${bytecodePath}`];
  execFileSync(HERMES_COMPILER_PATH, [...options, bundlePath], {
    stdio: 'inherit',
  });
  return statSync(bytecodePath).size;
};

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  buildBundle(platform, bundlePath);
  checkSources(`${bundlePath}.map`);
  const megabytes = (compileBytecode(bundlePath) / 1e6).toFixed(1);
  console.log(
    `${platform}: ${megabytes} MB of Hermes bytecode, nothing from dev/`,
  );
}
