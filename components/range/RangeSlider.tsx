import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {LIMIT_NAMES, type LimitName, type Range} from '../../models/range';
import {
  getAxisFraction,
  slideLimit,
  stepLimit,
  type RangeAxis,
} from '../../models/range-editing/range-axis';
import {SPACING} from '../../stylesheets/layout';
import {createThemedStyles} from '../../stylesheets/theme-context';
import {useFormatter} from '../../translation/formatter-context';
import {AppText} from '../common/AppText';
import {Slider, SLIDER_THUMB_SIZE} from '../common/form/Slider';
import {useLiveValue} from '../connect/use-live-value';

interface RangeSliderProps {
  /** The PID whose live value is marked on the track while connected. */
  pid: number | null;
  axis: RangeAxis;
  range: Range;
  onChange: (limitName: LimitName, value: number) => void;
}

export function RangeSlider({
  pid,
  axis,
  range,
  onChange,
}: RangeSliderProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const liveValue = useLiveValue(pid);
  const {format} = axis;

  const thumbs = LIMIT_NAMES.map(limitName => ({
    label: t(`range.thumb.${limitName}`),
    valueText: formatter.formatValueWithUnit(
      range[limitName],
      format,
      format.units,
    ),
    fraction: getAxisFraction(axis, range[limitName]),
    onMove: (fraction: number) =>
      onChange(limitName, slideLimit(range, limitName, fraction, axis)),
    onStep: (direction: 1 | -1) =>
      onChange(limitName, stepLimit(range, limitName, direction, axis)),
  }));

  return (
    <View>
      <Slider testID="range-slider" thumbs={thumbs}>
        {liveValue !== null && (
          <View
            style={[
              styles.liveMarker,
              {left: `${100 * getAxisFraction(axis, liveValue)}%`},
            ]}
          />
        )}
      </Slider>
      <View style={styles.labels}>
        <AppText variant="caption" color="secondaryText">
          {formatter.formatValue(axis.min, format, format.units)}
        </AppText>
        {liveValue !== null && (
          <SlidingLabel fraction={getAxisFraction(axis, liveValue)}>
            {t('range.live', {
              value: formatter.formatValueWithUnit(
                liveValue,
                format,
                format.units,
              ),
            })}
          </SlidingLabel>
        )}
        <AppText variant="caption" color="secondaryText">
          {formatter.formatValue(axis.max, format, format.units)}
        </AppText>
      </View>
    </View>
  );
}

interface SlidingLabelProps {
  fraction: number;
  children: string;
}

/** Follows the live marker within the row's free space, so that it never covers an axis label. */
function SlidingLabel({fraction, children}: SlidingLabelProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={{flexGrow: fraction}} />
      <AppText variant="label" style={styles.liveValue}>
        {children}
      </AppText>
      <View style={{flexGrow: 1 - fraction}} />
    </>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  liveMarker: {
    position: 'absolute',
    width: 2,
    // Taller than a thumb, which can cover it.
    height: SLIDER_THUMB_SIZE + SPACING.sm,
    marginLeft: -1,
    backgroundColor: colors.text,
  },
  liveValue: {marginHorizontal: SPACING.sm, fontVariant: ['tabular-nums']},
  labels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -SPACING.xs,
    paddingHorizontal: SPACING.sm,
    pointerEvents: 'none',
  },
}));
