import {StyleSheet} from 'react-native';

export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};
export const PAGE_MARGIN = 16;
export const HEADER_HEIGHT = 48;
export const DOCKED_SHEET_WIDTH = 360;
export const RADIUS = {badge: 6, field: 10, tile: 12, sheet: 22, pill: 999};
export const TOUCH_TARGET_SIZE = 44;
/** For controls that are used in a car. */
export const LARGE_TOUCH_TARGET_SIZE = 64;
/** Keeps lists and forms readable on tablets and in landscape. */
const MAX_CONTENT_WIDTH = 720;

export const layoutStyles = StyleSheet.create({
  fill: {flex: 1},
  contentColumn: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
  },
  shrink: {flexShrink: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  /** Side-by-side fields, which stay aligned when one of them shows an error. */
  fieldRow: {flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md},
  stack: {gap: SPACING.md},
  pageMargin: {paddingHorizontal: PAGE_MARGIN},
  pageSection: {padding: PAGE_MARGIN, gap: SPACING.md},
  centeredText: {textAlign: 'center'},
});
