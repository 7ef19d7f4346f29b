import sortBy from 'lodash-es/sortBy';
import {MAX_DISPLAYED_CHANNEL_COUNT, type Channel} from '../datalog';
import {SPEED_PID} from '../pid-catalogue';
import {findDriverDemandChannel, findRpmChannel} from '../pulls';
import {isConstantSpan, type ImportedChannel} from './imported-channels';
import {MANIFOLD_PRESSURE_PID, TIMING_ADVANCE_PID} from './pid-mapping';

const INTAKE_AIR_TEMPERATURE_PID = 0x0f;
const MAX_KNOCK_CHANNEL_COUNT = 6;

const KNOCK_LABEL = /knock|klopf|retard|timing cor|^kr\b/i;
const RAW_OR_AVERAGE_LABEL = /volt|adc|avg|average| V$/i;
const BOOST_LABEL = /^(boost|ladedruck)/i;
const MIXTURE_LABEL = /\bafr\b|λ/i;
const TARGET_LABEL =
  /target|desired|specified|set ?point|soll|comm|req|\bsp\b/i;
/** The columns that the app's own export appends. */
const ANNOTATION_NAME = /^(Dyno Time|Trigger)$/;

/** Returns the ids of the channels that a tuner reads first, in display order. */
export function preselectChannelIds(imported: ImportedChannel[]): string[] {
  const channels = imported.map(({channel}) => channel);
  const findByPid = (pid: number): Channel | undefined =>
    channels.find(channel => channel.pid === pid);
  const filterByLabel = (included: RegExp, excluded: RegExp): Channel[] =>
    channels.filter(({name, unit}) => {
      const label = `${name} ${unit}`;
      return included.test(label) && !excluded.test(label);
    });

  // A knock channel that stays at zero is a result, so it is selected like any other.
  const knockChannels = filterByLabel(KNOCK_LABEL, RAW_OR_AVERAGE_LABEL);
  const remainingChannels = sortBy(imported, [
    ({minValue, maxValue}) => isConstantSpan(maxValue - minValue),
    ({channel}) => channel.pid === null,
  ])
    .map(({channel}) => channel)
    .filter(({name}) => !ANNOTATION_NAME.test(name));

  const rankedIds = [
    findRpmChannel(channels),
    findDriverDemandChannel(channels),
    filterByLabel(BOOST_LABEL, TARGET_LABEL)[0] ??
      findByPid(MANIFOLD_PRESSURE_PID),
    findByPid(TIMING_ADVANCE_PID),
    ...knockChannels.slice(0, MAX_KNOCK_CHANNEL_COUNT),
    filterByLabel(MIXTURE_LABEL, TARGET_LABEL)[0],
    findByPid(INTAKE_AIR_TEMPERATURE_PID),
    findByPid(SPEED_PID),
    ...remainingChannels,
  ].flatMap(channel => channel?.id ?? []);
  return [...new Set(rankedIds)].slice(0, MAX_DISPLAYED_CHANNEL_COUNT);
}
