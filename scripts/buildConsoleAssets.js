const fs = require('node:fs');
const path = require('node:path');
const esbuild = require('esbuild');
const { ROOT_DIRECTORY } = require('./paths');

const CONSOLE_DIRECTORY = path.join(ROOT_DIRECTORY, 'server/walkdown/console');
const OUTPUT_DIRECTORY = path.join(CONSOLE_DIRECTORY, 'dist');
const ICON_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'node_modules/ionicons/dist/svg',
);
const ICON_SUFFIX = '-outline.svg';

/** Every top-level file of an asset directory is an entry point. */
const listEntryPoints = assetDirectory =>
  fs
    .readdirSync(assetDirectory, { withFileTypes: true })
    .filter(entry => entry.isFile() && /\.(js|css|svg)$/.test(entry.name))
    .map(entry => path.join(assetDirectory, entry.name));

const convertToSymbol = fileName =>
  fs
    .readFileSync(path.join(ICON_DIRECTORY, fileName), 'utf8')
    .replace(
      /<svg[^>]*>/,
      `<symbol id="${path.basename(fileName, ICON_SUFFIX)}" viewBox="0 0 512 512">`,
    )
    .replace('</svg>', '</symbol>');

const writeIconSprite = () => {
  const symbols = fs
    .readdirSync(ICON_DIRECTORY)
    .filter(fileName => fileName.endsWith(ICON_SUFFIX))
    .map(convertToSymbol);
  fs.writeFileSync(
    path.join(OUTPUT_DIRECTORY, 'icons.svg'),
    `<svg xmlns="http://www.w3.org/2000/svg">${symbols.join('')}</svg>`,
  );
};

esbuild.buildSync({
  entryPoints: [
    ...listEntryPoints(path.join(CONSOLE_DIRECTORY, 'assets')),
    ...listEntryPoints(path.join(CONSOLE_DIRECTORY, 'setup/assets')),
  ],
  entryNames: '[name]',
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  minify: true,
  format: 'esm',
  target: ['chrome110', 'firefox121', 'safari16'],
  loader: { '.woff2': 'file', '.svg': 'copy' },
});
writeIconSprite();
