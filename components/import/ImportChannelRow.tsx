import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatHex} from '../../models/hex';
import type {ImportedChannel} from '../../models/import/imported-channels';
import type {UnitSystem} from '../../models/units';
import {useTheme} from '../../stylesheets/theme-context';
import {joinDetails} from '../../translation/formatter';
import {useFormatter} from '../../translation/formatter-context';
import {ColorBar} from '../common/ColorBar';
import {Icon} from '../common/Icon';
import {ListRow} from '../common/list/ListRow';

interface ImportChannelRowProps {
  importedChannel: ImportedChannel;
  units: UnitSystem;
  /** -1 for a channel that is not displayed. */
  displayIndex: number;
  onToggle: () => void;
}

export function ImportChannelRow({
  importedChannel: {channel, minValue: min, maxValue: max},
  units,
  displayIndex,
  onToggle,
}: ImportChannelRowProps): ReactElement {
  const {t} = useTranslation();
  const {colors, seriesColors} = useTheme();
  const formatter = useFormatter();
  const isDisplayed = displayIndex >= 0;
  const color = isDisplayed ? seriesColors[displayIndex] : colors.border;
  const valueText =
    min === max
      ? t('importLog.constantValue', {
          value: formatter.formatValueWithUnit(max, channel, units),
        })
      : formatter.formatInterval({min, max}, channel, units);
  return (
    <ListRow
      role="checkbox"
      aria-checked={isDisplayed}
      title={channel.name}
      subtitle={joinDetails(
        valueText,
        channel.pid !== null &&
          t('importLog.pid', {pid: formatHex(channel.pid)}),
      )}
      leading={<ColorBar color={color} height={28} />}
      trailing={
        <Icon
          icon={isDisplayed ? CircleCheck : Circle}
          color={isDisplayed ? 'accent' : 'secondaryText'}
        />
      }
      onPress={onToggle}
    />
  );
}
