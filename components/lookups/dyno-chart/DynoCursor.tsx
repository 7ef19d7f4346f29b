import {scaleLinear} from 'd3-scale';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Circle, Line} from 'react-native-svg';
import {createOutputScale} from '../../../models/dyno-graph/axes';
import {
  findPointAt,
  OUTPUT_KEYS,
  type DynoCurve,
  type OutputKey,
} from '../../../models/dyno-graph/dyno-curve';
import {useAppSelector} from '../../../store/hooks';
import {selectDefaultUnits} from '../../../store/record-selectors';
import {useTheme} from '../../../stylesheets/theme-context';
import type {LayoutSize} from '../../common/use-layout-size';
import {OUTPUT_COLORS, PLOT_PADDING} from './chart-style';

interface DynoCursorProps {
  curves: DynoCurve[];
  rpm: number;
  /** The position of `rpm` in the chart. */
  x: number;
  size: LayoutSize;
}

/** An overlay with a vertical line at `rpm` and a dot where it crosses each curve. */
export function DynoCursor({
  curves,
  rpm,
  x,
  size,
}: DynoCursorProps): ReactElement {
  const {colors} = useTheme();
  const units = useAppSelector(selectDefaultUnits);
  const {top} = PLOT_PADDING;
  const bottom = size.height - PLOT_PADDING.bottom;
  const points = curves.flatMap(curve => findPointAt(curve, rpm) ?? []);

  function renderDots(outputKey: OutputKey): ReactElement[] {
    const {max} = createOutputScale(curves, outputKey, units);
    const scaleY = scaleLinear([0, max], [bottom, top]);
    return points.map((point, index) => (
      <Circle
        key={`${outputKey}-${index}`}
        cx={x}
        cy={scaleY(point[outputKey])}
        r={5}
        fill={colors[OUTPUT_COLORS[outputKey]]}
      />
    ));
  }

  return (
    <Svg {...size} pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Line x1={x} x2={x} y1={top} y2={bottom} stroke={colors.text} />
      {OUTPUT_KEYS.flatMap(renderDots)}
    </Svg>
  );
}
