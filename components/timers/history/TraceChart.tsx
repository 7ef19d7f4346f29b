import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  createCurve,
  findPointAtX,
  type Curve,
} from '../../../models/chart/curve';
import type {UnitSystem} from '../../../models/units';
import {layoutStyles, SPACING} from '../../../stylesheets/layout';
import {useTheme} from '../../../stylesheets/theme-context';
import {useFormatter} from '../../../translation/formatter-context';
import {Chart} from '../../chart/Chart';
import {ChartController, useCursorX} from '../../chart/chart-controller';
import type {Trace} from '../../chart/chart-types';
import {createTimeAxis} from '../../chart/time-axis';
import {AppText} from '../../common/AppText';
import {useTimerText} from '../use-timer-text';
import type {RunProps} from './RunSummary';

/** Leaves room for the last finish's flag. */
const AXIS_EXTENSION = 1.05;

interface CursorSpeedProps {
  controller: ChartController;
  curve: Curve;
  units: UnitSystem;
}

function CursorSpeed({
  controller,
  curve,
  units,
}: CursorSpeedProps): ReactElement {
  const {formatSpeed, speedUnit} = useTimerText(units);
  const point = findPointAtX(curve, useCursorX(controller));
  return (
    <AppText variant="smallNumber">
      {point && `${formatSpeed(point.value)} ${speedUnit}`}
    </AppText>
  );
}

/** A run's speed over time, with a marker at each pair's finish. */
export function TraceChart({run, units}: RunProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const formatter = useFormatter();
  const {formatSpeed, formatPair} = useTimerText(units);
  const {timesMs, speeds} = run.trace;
  const bounds = {start: 0, end: AXIS_EXTENSION * Math.max(...timesMs)};
  const [controller] = useState(
    () => new ChartController(bounds, bounds.end / 2),
  );

  const finishes = run.results.flatMap(({index, finishMs}) =>
    finishMs === null ? [] : {pair: run.pairs[index], finishMs},
  );
  const curve = createCurve(timesMs, new Float64Array(speeds));
  const trace: Trace = {
    id: 'speed',
    name: t('timers.result.trace'),
    color: colors.accent,
    isFocused: true,
    format: {quantity: 'speed', unit: 'km/h', decimalCount: 0},
    units,
    formatValue: formatSpeed,
    curves: [curve],
    limits: {
      min: speeds[0],
      max: Math.max(...finishes.map(({pair}) => pair.exit)),
    },
  };

  return (
    <View style={styles.chart}>
      <View style={layoutStyles.row}>
        <AppText variant="label" color="accent" style={layoutStyles.fill}>
          {trace.name}
        </AppText>
        <CursorSpeed controller={controller} curve={curve} units={units} />
      </View>
      <Chart
        controller={controller}
        layout="overlay"
        traces={[trace]}
        xAxis={createTimeAxis(formatter, bounds, 0)}
        markers={finishes.map(({pair, finishMs}, index) => ({
          id: String(index),
          x: finishMs,
          label: formatPair(pair),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {flexGrow: 1, minHeight: 240, maxHeight: 460, gap: SPACING.sm},
});
