// A layer may import only the layers after it in this list.
const LAYERS = [
  ['Navigation'],
  ['Screens'],
  ['Components', 'Context', 'Hooks', 'Theme'],
  ['Store'],
  ['Sync'],
  ['Repositories', 'API'],
  ['Database'],
  ['Domain'],
];
const FIRST_HEADLESS_LAYER_INDEX = LAYERS.findIndex(layer =>
  layer.includes('Sync'),
);

const devImports = {
  group: ['**/dev/**'],
  message: 'Production code must not import from dev/.',
};
const platformImports = {
  group: ['**/Platform/**'],
  message: 'Only index.js imports adapters. Use the `platform` prop of App.',
};
const reactImports = {
  group: ['react', 'react-native', 'react-redux'],
  message: 'This layer must also run in Node, without React.',
};

const restrictImports = (files, patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const restrictLayerImports = (directories, layerIndex) => {
  const patterns = [devImports, platformImports];
  const upperDirectories = LAYERS.slice(0, layerIndex).flat();
  if (upperDirectories.length > 0) {
    patterns.push({
      group: upperDirectories.map(directory => `**/${directory}/**`),
      caseSensitive: true,
      message: 'Dependencies point one way. See docs/architecture.md.',
    });
  }
  if (layerIndex >= FIRST_HEADLESS_LAYER_INDEX) {
    patterns.push(reactImports);
  }
  return restrictImports(
    directories.map(directory => `src/${directory}/**`),
    patterns,
  );
};

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  ignorePatterns: ['!.*.js', '.venv/', 'dist/', 'build/', '*.d.ts'],
  overrides: [
    restrictImports(['./index.js', 'src/Platform/**'], [devImports]),
    restrictImports(
      ['./App.js', 'src/Utils/**'],
      [devImports, platformImports],
    ),
    ...LAYERS.map(restrictLayerImports),
    {
      files: ['{__tests__,benchmarks,dev,e2e,scripts}/**'],
      env: { node: true },
    },
    {
      files: ['dev/preview/**', 'dev/fakes/browser*', 'e2e/**', 'server/**'],
      env: { browser: true },
    },
  ],
};
