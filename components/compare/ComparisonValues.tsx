import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {findPointAtX, type Curve} from '../../models/chart/curve';
import {calculateDisplayDifference} from '../../models/compare/difference';
import type {Channel} from '../../models/datalog';
import {
  getDisplayDecimalCount,
  getDisplayUnit,
  type UnitSystem,
} from '../../models/units';
import {SPACING, TOUCH_TARGET_SIZE} from '../../stylesheets/layout';
import {MISSING_VALUE_TEXT} from '../../translation/formatter';
import {useFormatter} from '../../translation/formatter-context';
import {useCursorX, type ChartController} from '../chart/chart-controller';
import {AppText} from '../common/AppText';
import {Touchable} from '../common/Touchable';
import {UnitSuffix} from '../common/UnitSuffix';
import {READOUT_PADDING} from '../viewer/ReadoutFrame';
import {useNumberColumnWidth} from '../viewer/use-number-column-width';

interface ComparisonValuesProps {
  controller: ChartController;
  channel: Channel;
  curves: Curve[];
  units: UnitSystem;
  onFocus: () => void;
}

/** The part of a table row that follows the cursor. */
export function ComparisonValues({
  controller,
  channel,
  curves,
  units,
  onFocus,
}: ComparisonValuesProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const valueStyle = [styles.value, {minWidth: useNumberColumnWidth()}];
  const cursorX = useCursorX(controller);
  const points = curves.map(curve => findPointAtX(curve, cursorX));
  const [first, second] = points.map(point =>
    point
      ? formatter.formatValue(point.value, channel, units)
      : MISSING_VALUE_TEXT,
  );

  function formatDifference(): string {
    const [firstPoint, secondPoint] = points;
    if (!firstPoint || !secondPoint) {
      return MISSING_VALUE_TEXT;
    }
    const value = calculateDisplayDifference(
      [firstPoint.value, secondPoint.value],
      channel,
      units,
    );
    const text = formatter.formatNumber(
      value,
      getDisplayDecimalCount(channel, units),
    );
    return value > 0 ? `+${text}` : text;
  }

  const {name} = channel;
  const unit = getDisplayUnit(channel, units);
  const difference = formatDifference();
  return (
    <Touchable
      aria-label={t('compare.values', {name, first, second, difference, unit})}
      onPress={onFocus}
      style={styles.row}
    >
      <AppText variant="label" numberOfLines={2} style={styles.name}>
        {name}
        <UnitSuffix unit={unit} />
      </AppText>
      <AppText variant="smallNumber" style={valueStyle}>
        {first}
      </AppText>
      <AppText variant="smallNumber" style={valueStyle}>
        {second}
      </AppText>
      <AppText variant="smallNumber" color="accent" style={valueStyle}>
        {difference}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...READOUT_PADDING,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
  name: {flex: 1},
  value: {paddingLeft: SPACING.sm, textAlign: 'right'},
});
