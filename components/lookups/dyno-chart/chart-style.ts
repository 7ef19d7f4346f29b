import type {OutputKey} from '../../../models/dyno-graph/dyno-curve';
import type {ColorName} from '../../../stylesheets/themes';
import {FONTS} from '../../../stylesheets/typography';

/** The space around the plot area, which holds the axis labels. */
export const PLOT_PADDING = {top: 32, right: 46, bottom: 26, left: 42};

export const OUTPUT_COLORS: Record<OutputKey, ColorName> = {
  powerKw: 'accent',
  torqueNm: 'warning',
};

interface LabelStyle {
  fill: string;
  fontFamily: string;
  fontSize: number;
  padding: number;
}

export function getLabelStyle(color: string): LabelStyle {
  return {fill: color, fontFamily: FONTS.semibold, fontSize: 11, padding: 6};
}

/** The first curve is solid, and a compared one is dashed. */
export function getDashPattern(curveIndex: number): string | undefined {
  return curveIndex === 0 ? undefined : '6 5';
}
