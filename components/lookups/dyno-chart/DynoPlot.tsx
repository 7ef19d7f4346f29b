import {memo, type ReactElement} from 'react';
import Svg from 'react-native-svg';
import {VictoryAxis} from 'victory-native/lib/components/victory-axis';
import {RpmAxis} from '../../../models/dyno-graph/axes';
import {
  OUTPUT_KEYS,
  type DynoCurve,
} from '../../../models/dyno-graph/dyno-curve';
import {useTheme} from '../../../stylesheets/theme-context';
import {useFormatter} from '../../../translation/formatter-context';
import type {LayoutSize} from '../../common/use-layout-size';
import {getLabelStyle, PLOT_PADDING} from './chart-style';
import {OutputAxis} from './OutputAxis';
import {OutputCurves} from './OutputCurves';

interface DynoPlotProps {
  curves: DynoCurve[];
  size: LayoutSize;
}

/** The axes and curves. Memoized, because Victory is too slow to render on each move of the cursor. */
export const DynoPlot = memo(function DynoPlotContent({
  curves,
  size,
}: DynoPlotProps): ReactElement {
  const {colors} = useTheme();
  const formatter = useFormatter();
  const rpmAxis = new RpmAxis(curves);
  return (
    <Svg {...size} pointerEvents="none">
      <VictoryAxis
        {...size}
        standalone={false}
        padding={PLOT_PADDING}
        domain={[rpmAxis.minRpm, rpmAxis.maxRpm]}
        tickValues={rpmAxis.getTicks()}
        tickFormat={rpm => formatter.formatNumber(rpm)}
        style={{
          axis: {stroke: colors.border},
          tickLabels: getLabelStyle(colors.secondaryText),
        }}
      />
      {OUTPUT_KEYS.map(key => (
        <OutputAxis key={key} outputKey={key} curves={curves} size={size} />
      ))}
      {OUTPUT_KEYS.map(key => (
        <OutputCurves key={key} outputKey={key} curves={curves} size={size} />
      ))}
    </Svg>
  );
});
