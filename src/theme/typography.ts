/** Each weight is its own family, because Android picks a bundled font by file name. */
export const FONTS = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
} as const;

export const TEXT_VARIANTS = {
  display: {fontFamily: FONTS.bold, fontSize: 56, lineHeight: 72},
  hero: {fontFamily: FONTS.bold, fontSize: 32, lineHeight: 42},
  value: {fontFamily: FONTS.semiBold, fontSize: 20, lineHeight: 28},
  title: {fontFamily: FONTS.semiBold, fontSize: 18, lineHeight: 26},
  heading: {fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 23},
  body: {fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22},
  bodyStrong: {fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 22},
  label: {fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 19},
  caption: {fontFamily: FONTS.regular, fontSize: 13, lineHeight: 19},
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const MIN_FONT_SIZE = 12;
export const MAX_FONT_SCALE = 2;
/** Limit for text inside a box that cannot grow, such as the header or the gauge. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

const getAdvanceEm = (character: string): number => {
  if (/[\s.,:;'·ijlI]/.test(character)) {
    return 0.28;
  }
  if (/[1°/ftr]/.test(character)) {
    return 0.41;
  }
  if (/[mwMW%—]/.test(character)) {
    return 0.98;
  }
  return /[A-Z]/.test(character) ? 0.72 : 0.63;
};

/** Approximate width of `text` in a semibold Poppins, for layout before anything is measured. */
export const estimateTextWidth = (text: string, fontSize: number): number =>
  [...text].reduce((sum, character) => sum + getAdvanceEm(character), 0) *
  fontSize;
