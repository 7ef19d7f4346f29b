import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {RADIUS, SPACING} from '../../stylesheets/layout';
import {createThemedStyles} from '../../stylesheets/theme-context';
import {IconButton} from '../common/IconButton';
import {useLayoutSize} from '../common/use-layout-size';
import type {ChartController} from './chart-controller';
import type {Trace, XAxisFormat} from './chart-types';
import {createOverviewGesture} from './overview-gesture';
import {OverviewCurve} from './OverviewCurve';
import {OverviewWindow} from './OverviewWindow';

interface OverviewBarProps {
  controller: ChartController;
  traces: Trace[];
  xAxis: XAxisFormat;
  /** Further buttons. */
  children?: ReactNode;
}

/** The focused trace in full with the viewport on it, between buttons that step through its samples. */
export function OverviewBar({
  controller,
  traces,
  xAxis,
  children,
}: OverviewBarProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const [{width}, handleLayout] = useLayoutSize();
  const curve = traces.find(({isFocused}) => isFocused)?.curves[0];
  const gesture = useMemo(
    () => createOverviewGesture(controller, width),
    [controller, width],
  );
  return (
    <View style={styles.bar}>
      <IconButton
        icon={StepBack}
        label={t('viewer.chart.previousSample')}
        color="secondaryText"
        isDisabled={!curve}
        onPress={() => controller.stepCursor(curve, -1)}
      />
      <GestureDetector gesture={gesture}>
        <View
          testID="overview"
          collapsable={false}
          onLayout={handleLayout}
          style={styles.touchArea}
        >
          <View style={styles.track}>
            {curve && (
              <OverviewCurve curve={curve} bounds={controller.bounds} />
            )}
            <OverviewWindow
              controller={controller}
              xAxis={xAxis}
              trackWidth={width}
            />
          </View>
        </View>
      </GestureDetector>
      <IconButton
        icon={StepForward}
        label={t('viewer.chart.nextSample')}
        color="secondaryText"
        isDisabled={!curve}
        onPress={() => controller.stepCursor(curve, 1)}
      />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  bar: {flexDirection: 'row', paddingHorizontal: SPACING.xs},
  touchArea: {flex: 1, paddingVertical: SPACING.xs},
  track: {
    flex: 1,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.surface,
  },
}));
