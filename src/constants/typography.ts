/** PostScript names. A weight is selected by family, because Android ignores `fontWeight` here. */
export const fontFamilies = {
  regular: 'IBMPlexSansArabic-Regular',
  medium: 'IBMPlexSansArabic-Medium',
  semibold: 'IBMPlexSansArabic-SemiBold',
  bold: 'IBMPlexSansArabic-Bold',
};

export type FontWeight = keyof typeof fontFamilies;

export const typography = {
  display: { fontSize: 32, lineHeight: 40, fontFamily: fontFamilies.bold },
  headline: { fontSize: 24, lineHeight: 30, fontFamily: fontFamilies.bold },
  title: { fontSize: 20, lineHeight: 28, fontFamily: fontFamilies.bold },
  heading: { fontSize: 17, lineHeight: 24, fontFamily: fontFamilies.bold },
  button: { fontSize: 16, lineHeight: 24, fontFamily: fontFamilies.semibold },
  body: { fontSize: 15, lineHeight: 22, fontFamily: fontFamilies.regular },
  bodyStrong: { fontSize: 15, lineHeight: 22, fontFamily: fontFamilies.semibold },
  buttonCompact: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.semibold },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.regular },
  label: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.semibold },
  chip: { fontSize: 12, lineHeight: 18, fontFamily: fontFamilies.semibold },
  micro: { fontSize: 11, lineHeight: 16, fontFamily: fontFamilies.regular },
};

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;

/** A header does not scroll, so its text stops growing before it crowds out the content. */
export const MAX_HEADER_FONT_SCALE = 1.3;
