import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import type {Curve} from '../../models/chart/curve';
import {buildCurvePath} from '../../models/chart/paths';
import {createValueScales, fitLimits} from '../../models/chart/value-scale';
import type {XInterval} from '../../models/chart/x-interval';
import {useTheme} from '../../stylesheets/theme-context';
import {useLayoutSize} from '../common/use-layout-size';
import {CurvePath} from './CurvePath';

interface OverviewCurveProps {
  curve: Curve;
  bounds: XInterval;
}

/** Fills its parent with an outline of the whole of `curve`. */
export const OverviewCurve = memo(function OverviewCurveContent({
  curve,
  bounds,
}: OverviewCurveProps): ReactElement {
  const {colors} = useTheme();
  const [{width, height}, handleLayout] = useLayoutSize();
  const trace = {curves: [curve], limits: fitLimits([curve])};
  const [getY] = createValueScales([trace], 'overlay', height);
  return (
    <View aria-hidden onLayout={handleLayout} style={styles.frame}>
      {width > 0 && (
        <Svg width={width} height={height}>
          <CurvePath
            path={buildCurvePath(curve, bounds, width, getY)}
            color={colors.secondaryText}
            lineWidth={1}
          />
        </Svg>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
