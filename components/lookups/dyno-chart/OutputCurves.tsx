import mean from 'lodash-es/mean';
import type {ReactElement} from 'react';
import {G} from 'react-native-svg';
import {VictoryLine} from 'victory-native/lib/components/victory-line';
import {VictoryScatter} from 'victory-native/lib/components/victory-scatter';
import {createOutputScale, RpmAxis} from '../../../models/dyno-graph/axes';
import {OUTPUT_FORMATS} from '../../../models/dyno-graph/dyno-curve';
import {useAppSelector} from '../../../store/hooks';
import {selectDefaultUnits} from '../../../store/record-selectors';
import {useTheme} from '../../../stylesheets/theme-context';
import {useFormatter} from '../../../translation/formatter-context';
import {
  getDashPattern,
  getLabelStyle,
  OUTPUT_COLORS,
  PLOT_PADDING,
} from './chart-style';
import type {OutputPlotProps} from './OutputAxis';

/** A centred label that is closer than this to the right edge would reach the torque axis. */
const LABEL_CLEARANCE_RPM = 300;

/** Draws the power or the torque of each curve, and marks its peak. */
export function OutputCurves({
  outputKey,
  curves,
  size,
}: OutputPlotProps): ReactElement {
  const {colors} = useTheme();
  const formatter = useFormatter();
  const units = useAppSelector(selectDefaultUnits);
  const color = colors[OUTPUT_COLORS[outputKey]];
  const {minRpm, maxRpm} = new RpmAxis(curves);
  const domain: Record<'x' | 'y', [number, number]> = {
    x: [minRpm, maxRpm],
    y: [0, createOutputScale(curves, outputKey, units).max],
  };
  const plotProps = {...size, domain, padding: PLOT_PADDING, standalone: false};
  const peaks = curves.map(curve => curve.peaks[outputKey]);
  const peakLabels = peaks.map(({value}) =>
    formatter.formatValue(value, OUTPUT_FORMATS[outputKey], units),
  );
  const isPeakAtRightEdge =
    maxRpm - mean(peaks[0].rpmRange) < LABEL_CLEARANCE_RPM;
  return (
    <>
      {curves.map(({points}, index) => (
        <VictoryLine
          key={index}
          {...plotProps}
          // The domain contains every point, so the default clip path is not needed.
          groupComponent={<G />}
          data={points}
          x="rpm"
          y={outputKey}
          style={{
            data: {
              stroke: color,
              strokeWidth: 2.25,
              strokeLinejoin: 'round',
              strokeDasharray: getDashPattern(index),
            },
          }}
        />
      ))}
      <VictoryScatter
        {...plotProps}
        data={peaks.map(({rpmRange, value}) => ({x: mean(rpmRange), y: value}))}
        // The labels of similar engines would overlap in a comparison.
        labels={curves.length === 1 ? peakLabels : undefined}
        symbol="diamond"
        size={3.5}
        style={{
          data: {fill: colors.background, stroke: color, strokeWidth: 1.5},
          labels: {
            ...getLabelStyle(color),
            textAnchor: isPeakAtRightEdge ? 'end' : 'middle',
          },
        }}
      />
    </>
  );
}
