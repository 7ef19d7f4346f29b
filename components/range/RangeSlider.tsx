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
import {Slider} from '../common/Slider';

interface RangeSliderProps {
  axis: RangeAxis;
  range: Range;
  onChange: (limitName: LimitName, value: number) => void;
}

export function RangeSlider({
  axis,
  range,
  onChange,
}: RangeSliderProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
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
      <Slider testID="range-slider" thumbs={thumbs} />
      <View style={styles.labels}>
        <AppText variant="caption" color="secondaryText">
          {formatter.formatValue(axis.min, format, format.units)}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {formatter.formatValue(axis.max, format, format.units)}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  labels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -SPACING.xs,
    paddingHorizontal: SPACING.sm,
    pointerEvents: 'none',
  },
}));
