// Each file is named after its PostScript name, so one family name works on iOS and Android.
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_VARIANTS = {
  display: { fontSize: 32, lineHeight: 40, fontFamily: FONT_FAMILIES.bold },
  title: { fontSize: 24, lineHeight: 30, fontFamily: FONT_FAMILIES.bold },
  heading: { fontSize: 18, lineHeight: 24, fontFamily: FONT_FAMILIES.semibold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.regular },
  button: { fontSize: 15, lineHeight: 20, fontFamily: FONT_FAMILIES.medium },
  label: { fontSize: 14, lineHeight: 19, fontFamily: FONT_FAMILIES.regular },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.regular },
  tab: { fontSize: 12, lineHeight: 17, fontFamily: FONT_FAMILIES.medium },
};

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The scale limit of text that cannot scroll or reflow: headers, tabs, calendars and charts. */
export const FIXED_LAYOUT_MAX_FONT_SCALE = 1.4;
