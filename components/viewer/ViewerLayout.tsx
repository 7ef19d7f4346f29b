import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  DOCKED_SHEET_WIDTH,
  layoutStyles,
  SPACING,
} from '../../stylesheets/layout';
import {useWindowLayout} from '../common/use-window-layout';

export const PREVIEW_SHEET_HEIGHT_FRACTION = 0.62;

interface ViewerLayoutProps {
  summary: ReactNode;
  /** The chart and its overview bar. */
  chart: ReactNode;
  readouts: ReactNode;
  sidebarWidth?: number;
  /** Fits the chart above or beside a sheet that previews its changes on it. */
  isPreviewing?: boolean;
}

/** Puts the readouts below the chart in portrait and beside it in landscape. */
export function ViewerLayout({
  summary,
  chart,
  readouts,
  sidebarWidth = 208,
  isPreviewing = false,
}: ViewerLayoutProps): ReactElement {
  const {height} = useWindowDimensions();
  const {isLandscape} = useWindowLayout();
  const insets = useSafeAreaInsets();

  if (isLandscape) {
    const width = isPreviewing ? DOCKED_SHEET_WIDTH : sidebarWidth;
    return (
      <View style={styles.columns}>
        <View style={styles.chartColumn}>{chart}</View>
        <ScrollView style={[styles.readouts, {width}]}>
          {summary}
          {readouts}
        </ScrollView>
      </View>
    );
  }
  // The header pushes the overview bar, which is about as high, under the sheet.
  const previewStyle = {
    height:
      (1 - PREVIEW_SHEET_HEIGHT_FRACTION) * height - insets.top - SPACING.xs,
  };
  return (
    <View style={layoutStyles.fill}>
      {!isPreviewing && summary}
      <View style={isPreviewing ? previewStyle : styles.chartRow}>{chart}</View>
      <ScrollView alwaysBounceVertical={false} style={styles.readouts}>
        {readouts}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {flex: 1, flexDirection: 'row'},
  chartColumn: {flex: 1, paddingTop: SPACING.xs},
  chartRow: {flexGrow: 1, height: '46%'},
  readouts: {flexGrow: 0},
});
