import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useWindowLayout} from '../../common/use-window-layout';

/** The chart's share of the window's height in portrait. */
const CHART_HEIGHT_FRACTION = 0.48;

interface DynoLayoutProps {
  header: ReactElement;
  chart: ReactElement;
  details: ReactElement;
}

/** One scrolling column in portrait. In landscape, the chart has the full height beside the rest. */
export function DynoLayout({
  header,
  chart,
  details,
}: DynoLayoutProps): ReactElement {
  const {height} = useWindowDimensions();
  const {isLandscape} = useWindowLayout();
  if (isLandscape) {
    return (
      <View style={styles.columns}>
        <View style={styles.chartColumn}>{chart}</View>
        <ScrollView style={styles.textColumn}>
          {header}
          {details}
        </ScrollView>
      </View>
    );
  }
  return (
    <ScrollView>
      {header}
      <View style={{height: height * CHART_HEIGHT_FRACTION}}>{chart}</View>
      {details}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  columns: {flex: 1, flexDirection: 'row'},
  chartColumn: {flex: 1},
  textColumn: {flexGrow: 0, width: 360, maxWidth: '50%'},
});
