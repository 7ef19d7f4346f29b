import {FONTS} from '../../stylesheets/typography';

/** The space around the plot: the cursor's label above, and the axes' labels. */
export const PLOT_INSETS = {top: 26, right: 12, bottom: 20, left: 42};

export const AXIS_FONT = {fontFamily: FONTS.condensedSemibold, fontSize: 12};
