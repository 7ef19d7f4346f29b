import {StyleSheet, type TextStyle} from 'react-native';

/** Each name is both the file name (Android) and the PostScript name (iOS). */
export const FONTS = {
  regular: 'Barlow-Regular',
  semibold: 'Barlow-SemiBold',
  condensedSemibold: 'BarlowSemiCondensed-SemiBold',
  condensedBold: 'BarlowSemiCondensed-Bold',
  wordmark: 'BarlowSemiCondensed-BoldItalic',
};

/** The largest system text scale that the layouts are designed for. */
export const MAX_FONT_SCALE = 1.3;

const FIGURES: TextStyle = {
  fontFamily: FONTS.condensedSemibold,
  fontVariant: ['tabular-nums'],
};

export const TEXT_STYLES = StyleSheet.create({
  title: {fontFamily: FONTS.condensedBold, fontSize: 28, lineHeight: 34},
  heading: {fontFamily: FONTS.semibold, fontSize: 20, lineHeight: 25},
  action: {fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22},
  strong: {fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 20},
  body: {fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21},
  label: {fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 17},
  caption: {fontFamily: FONTS.regular, fontSize: 13, lineHeight: 17},
  /** For nesting in a number. A line height here would replace the number's on a phone. */
  unit: {fontFamily: FONTS.regular, fontSize: 13},
  smallLabel: {fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 15},
  smallNumber: {...FIGURES, fontSize: 18, lineHeight: 22},
  number: {...FIGURES, fontSize: 22, lineHeight: 26},
  largeNumber: {...FIGURES, fontSize: 38, lineHeight: 44},
  hugeNumber: {...FIGURES, fontSize: 60, lineHeight: 72},
});

export type TextVariant = keyof typeof TEXT_STYLES;
