// Android ignores `fontWeight` on asset fonts, so each weight is its own family.
export const FONT_FAMILIES = {
  regular: 'Outfit-Regular',
  medium: 'Outfit-Medium',
  semiBold: 'Outfit-SemiBold',
  bold: 'Outfit-Bold',
  extraBold: 'Outfit-ExtraBold',
};

export const TEXT_STYLES = {
  display: { fontSize: 34, lineHeight: 40, letterSpacing: -0.6, fontFamily: FONT_FAMILIES.extraBold },
  title: { fontSize: 24, lineHeight: 29, letterSpacing: -0.3, fontFamily: FONT_FAMILIES.bold },
  heading: { fontSize: 18, lineHeight: 24, fontFamily: FONT_FAMILIES.bold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.regular },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.semiBold },
  button: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.bold },
  code: { fontSize: 16, lineHeight: 22, letterSpacing: 1.2, fontFamily: FONT_FAMILIES.bold },
  // No line height: iOS draws a single-line input off-centre when it has one.
  input: { fontSize: 16, fontFamily: FONT_FAMILIES.medium },
  caption: { fontSize: 14, lineHeight: 19, fontFamily: FONT_FAMILIES.regular },
  label: { fontSize: 14, lineHeight: 19, fontFamily: FONT_FAMILIES.semiBold },
  pill: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.bold },
};
