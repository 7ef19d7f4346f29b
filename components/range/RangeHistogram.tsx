import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Range} from '../../models/range';
import type {RangeAxis} from '../../models/range-editing/range-axis';
import {mergeHistograms} from '../../models/range-editing/sample-distribution';
import {layoutStyles, SPACING} from '../../stylesheets/layout';
import {createThemedStyles} from '../../stylesheets/theme-context';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {SLIDER_THUMB_SIZE} from '../common/form/Slider';
import {Icon} from '../common/Icon';
import type {RangeSamples} from './range-subject';

const BIN_COUNT = 32;
const MIN_BAR_HEIGHT = 3;

interface RangeHistogramProps {
  samples: RangeSamples;
  axis: RangeAxis;
  range: Range;
  color: string;
  height: number;
}

export function RangeHistogram({
  samples,
  axis,
  range,
  color,
  height,
}: RangeHistogramProps): ReactElement {
  const styles = useStyles();
  if (samples.summaries.length === 0) {
    return (
      <Card style={layoutStyles.row}>
        <Icon icon={ChartColumn} color="secondaryText" />
        <AppText
          variant="caption"
          color="secondaryText"
          style={layoutStyles.fill}
        >
          {samples.emptyMessage}
        </AppText>
      </Card>
    );
  }

  const bins = mergeHistograms(samples.summaries, axis, BIN_COUNT, range);
  const maxSampleCount = Math.max(...bins.map(bin => bin.sampleCount));

  /** The square root keeps a short pull visible beside minutes of idling. */
  function getBarHeight(sampleCount: number): number {
    return sampleCount > 0
      ? Math.max(
          MIN_BAR_HEIGHT,
          height * Math.sqrt(sampleCount / maxSampleCount),
        )
      : 0;
  }

  return (
    <View aria-hidden style={[styles.bars, {height}]}>
      {bins.map(({sampleCount, isViolation}, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {height: getBarHeight(sampleCount), backgroundColor: color},
            isViolation && styles.violationBar,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 2,
    // Aligns the bars with the slider's track and lowers them into its touch area.
    marginHorizontal: SLIDER_THUMB_SIZE / 2,
    marginBottom: -SPACING.sm,
  },
  bar: {flex: 1, borderRadius: 2},
  violationBar: {backgroundColor: colors.danger},
}));
