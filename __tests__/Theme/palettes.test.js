import { darkPalette, lightPalette } from '../../src/Theme/palettes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;
const TONES = ['primary', 'neutral', 'success', 'warning', 'error'];

const TEXT_PAIRS = [
  ...['text', 'textSecondary', ...TONES].flatMap(color => [
    [color, 'surface'],
    [color, 'background'],
  ]),
  ...TONES.map(tone => [tone, `${tone}Container`]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'error'],
  ['onHeader', 'header'],
  ['onHeaderSecondary', 'header'],
  ['onAccent', 'accent'],
];

// Relative luminance and contrast ratio as WCAG 2 defines them.
const getLuminance = hexColor => {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(channel =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = (...hexColors) => {
  const luminances = hexColors.map(hexColor => getLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
};

test('both palettes define the same keys', () => {
  expect(Object.keys(darkPalette)).toEqual(Object.keys(lightPalette));
});

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette', (_mode, palette) => {
  test.each(TEXT_PAIRS)(
    '%s on %s has the minimum contrast for text',
    (foreground, background) => {
      expect(
        getContrastRatio(palette[foreground], palette[background]),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test.each(['inputBorder', 'warningFill'])(
    '%s on surface has the minimum contrast for graphics',
    color => {
      expect(
        getContrastRatio(palette[color], palette.surface),
      ).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
    },
  );
});
