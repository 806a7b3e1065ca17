export const spacing = {
  xs: 4,
  sm: 8,
  gap: 10,
  md: 12,
  card: 14,
  screen: 16,
  lg: 24,
};

export const radius = { tag: 6, input: 10, card: 12, sheet: 20, pill: 999 };

export const size = { control: 50, touchTarget: 48 };

export const DISABLED_OPACITY = 0.45;

export const raisedShadow = '0 4px 12px rgba(8, 16, 28, 0.24)';

// Each weight is its own family, because Android does not match `fontWeight` to font assets.
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const typography = {
  display: {
    fontFamily: fonts.bold,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  header: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  cardTitle: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  // iOS misplaces the text of a single-line TextInput that has a `lineHeight`.
  input: { fontFamily: fonts.regular, fontSize: 16 },
  fieldLabel: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
};

export const MAX_FONT_SCALE = 2;

// Limits the scaling of titles and of text that shares a row, whose words would otherwise not fit at 320 wide.
export const REDUCED_MAX_FONT_SCALE = 1.5;

// Limits text scaling in bars that never scroll, so that large text leaves room for the content.
export const BAR_MAX_FONT_SCALE = 1.3;
