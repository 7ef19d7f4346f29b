import type {ReactElement} from 'react';
import {VictoryAxis} from 'victory-native/lib/components/victory-axis';
import {VictoryLabel} from 'victory-native/lib/components/victory-label';
import {createOutputScale} from '../../../models/dyno-graph/axes';
import {
  OUTPUT_FORMATS,
  type DynoCurve,
  type OutputKey,
} from '../../../models/dyno-graph/dyno-curve';
import {getDisplayUnit} from '../../../models/units';
import {useAppSelector} from '../../../store/hooks';
import {selectDefaultUnits} from '../../../store/record-selectors';
import {useTheme} from '../../../stylesheets/theme-context';
import {useFormatter} from '../../../translation/formatter-context';
import type {LayoutSize} from '../../common/use-layout-size';
import {getLabelStyle, OUTPUT_COLORS, PLOT_PADDING} from './chart-style';

const UNIT_LABEL_Y = PLOT_PADDING.top - 17;

export interface OutputPlotProps {
  outputKey: OutputKey;
  curves: DynoCurve[];
  size: LayoutSize;
}

/** The power axis on the left, which also draws the grid, or the torque axis on the right. */
export function OutputAxis({
  outputKey,
  curves,
  size,
}: OutputPlotProps): ReactElement {
  const {colors} = useTheme();
  const formatter = useFormatter();
  const units = useAppSelector(selectDefaultUnits);
  const {ticks, max} = createOutputScale(curves, outputKey, units);
  const format = OUTPUT_FORMATS[outputKey];
  const labelStyle = getLabelStyle(colors[OUTPUT_COLORS[outputKey]]);
  const isLeft = outputKey === 'powerKw';
  return (
    <>
      <VictoryAxis
        {...size}
        dependentAxis
        standalone={false}
        padding={PLOT_PADDING}
        orientation={isLeft ? 'left' : 'right'}
        domain={[0, max]}
        tickValues={ticks}
        tickFormat={value => formatter.formatValue(value, format, units)}
        style={{
          axis: {stroke: 'none'},
          grid: {stroke: isLeft ? colors.border : 'none'},
          tickLabels: labelStyle,
        }}
      />
      <VictoryLabel
        text={getDisplayUnit(format, units)}
        x={
          isLeft
            ? PLOT_PADDING.left - labelStyle.padding
            : size.width - PLOT_PADDING.right + labelStyle.padding
        }
        y={UNIT_LABEL_Y}
        textAnchor={isLeft ? 'end' : 'start'}
        style={labelStyle}
      />
    </>
  );
}
