// Checks, with no platform SDK, that every native dependency autolinks and that codegen succeeds.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const { existsSync, readdirSync, rmSync } = require('node:fs');
const { dependencies } = require('../package.json');

const OUTPUT_DIRECTORY = 'build/codegen';

const runTool = (...toolArguments) =>
  execFileSync('npx', toolArguments, { encoding: 'utf8', stdio: 'pipe' });

const hasNativeCode = packageName =>
  ['build.gradle', 'build.gradle.kts'].some(fileName =>
    existsSync(`node_modules/${packageName}/android/${fileName}`),
  );

/** Asks the same tool that settings.gradle and the Podfile call. */
const listLinkedPackages = platform => {
  const readAutolinking = command =>
    JSON.parse(
      runTool(
        'expo-modules-autolinking',
        command,
        '--json',
        `--platform=${platform}`,
      ),
    );
  return [
    ...Object.keys(readAutolinking('react-native-config').dependencies),
    ...readAutolinking('resolve').modules.map(module => module.packageName),
  ];
};

const runCodegen = platform => {
  const outputPath = `${OUTPUT_DIRECTORY}/${platform}`;
  rmSync(outputPath, { recursive: true, force: true });
  runTool(
    'react-native',
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputPath}`,
  );
  return readdirSync(outputPath, { recursive: true }).length;
};

const nativePackages = Object.keys(dependencies).filter(hasNativeCode);

for (const platform of ['android', 'ios']) {
  const linkedPackages = listLinkedPackages(platform);
  const unlinkedPackages = nativePackages.filter(
    name => !linkedPackages.includes(name),
  );
  assert.deepEqual(
    unlinkedPackages,
    [],
    `Not autolinked on ${platform}: ${unlinkedPackages}`,
  );
  assert(runCodegen(platform) > 0, `Codegen wrote no file for ${platform}`);
  console.log(
    `${platform}: ${nativePackages.length} native packages autolink, and codegen succeeds`,
  );
}
