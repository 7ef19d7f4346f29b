import type {ScaledCurves} from '../../models/chart/value-scale';
import type {Channel} from '../../models/datalog';
import type {UnitSystem} from '../../models/units';
import type {DisplayedChannel} from '../../models/viewer/preferences';
import {useTheme} from '../../stylesheets/theme-context';
import {useFormatter} from '../../translation/formatter-context';
import type {Trace} from './chart-types';

/** Returns a trace for each of `displayedChannels` whose line is visible. */
export function useTraces(
  displayedChannels: DisplayedChannel[],
  units: UnitSystem,
  getCurves: (channel: Channel) => ScaledCurves,
): Trace[] {
  const {seriesColors} = useTheme();
  const formatter = useFormatter();
  return displayedChannels
    .filter(({isVisible}) => isVisible)
    .map(({channel, colorIndex, isFocused}) => ({
      ...getCurves(channel),
      id: channel.id,
      name: channel.name,
      color: seriesColors[colorIndex],
      isFocused,
      format: channel,
      units,
      formatValue: value => formatter.formatValue(value, channel, units),
    }));
}
