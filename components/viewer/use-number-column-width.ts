import {useWindowDimensions} from 'react-native';
import {SPACING} from '../../stylesheets/layout';
import {MAX_FONT_SCALE} from '../../stylesheets/typography';

/** Of "6,505" in the `smallNumber` variant. */
const NUMBER_WIDTH = 46;

/** Returns the width of a table's number column at the user's text size. */
export function useNumberColumnWidth(): number {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return NUMBER_WIDTH * fontScale + SPACING.md;
}
