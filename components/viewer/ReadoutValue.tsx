import ArrowDown from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up-to-line';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {findPointAtX, type Curve} from '../../models/chart/curve';
import type {Channel} from '../../models/datalog';
import {getViolationSide} from '../../models/range';
import {getDisplayUnit, type UnitSystem} from '../../models/units';
import {SPACING, TOUCH_TARGET_SIZE} from '../../stylesheets/layout';
import {MISSING_VALUE_TEXT} from '../../translation/formatter';
import {useFormatter} from '../../translation/formatter-context';
import {useCursorX, type ChartController} from '../chart/chart-controller';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import {UnitSuffix} from '../common/UnitSuffix';
import {READOUT_PADDING} from './ReadoutFrame';

const VIOLATION_ICONS = {above: ArrowUp, below: ArrowDown};

export interface ReadoutValueProps {
  controller: ChartController;
  channel: Channel;
  curve: Curve;
  units: UnitSystem;
  skippedAtMs: number;
  isFocused: boolean;
  onFocus: () => void;
}

/** The part of a readout that follows the cursor. */
export function ReadoutValue({
  controller,
  channel,
  curve,
  units,
  skippedAtMs,
  isFocused,
  onFocus,
}: ReadoutValueProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const cursorMs = useCursorX(controller);
  const point = findPointAtX(curve, cursorMs);
  const side = point && getViolationSide(point.value, channel);
  const valueText = point
    ? formatter.formatValue(point.value, channel, units)
    : MISSING_VALUE_TEXT;
  const suffix = point
    ? getDisplayUnit(channel, units)
    : t(`viewer.readout.${cursorMs > skippedAtMs ? 'skipped' : 'noData'}`);
  const label = `${channel.name}: ${valueText} ${suffix}`;

  return (
    <Touchable
      aria-label={side ? `${label}, ${t(`viewer.readout.${side}`)}` : label}
      onPress={onFocus}
      style={styles.button}
    >
      <AppText
        variant="caption"
        color="secondaryText"
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.name}
      >
        {channel.name}
      </AppText>
      <View style={[styles.valueRow, isFocused && styles.besideRangeButton]}>
        <AppText
          variant="smallNumber"
          color={side ? 'danger' : 'text'}
          numberOfLines={1}
          style={styles.value}
        >
          {valueText}
          <UnitSuffix unit={suffix} />
        </AppText>
        {side && <Icon icon={VIOLATION_ICONS[side]} color="danger" size={14} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...READOUT_PADDING,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
  },
  name: {fontSize: 12, lineHeight: 15},
  valueRow: {flexDirection: 'row', alignItems: 'center', gap: 2},
  besideRangeButton: {paddingRight: SPACING.xl},
  value: {flexShrink: 1, fontSize: 20, lineHeight: 23},
});
