import deburr from 'lodash-es/deburr';
import type {Channel, Datalog} from '../../../models/datalog';
import {findPidDef} from '../../../models/pid-catalogue';
import {getDisplayUnit, type UnitSystem} from '../../../models/units';

export const TIME_HEADER = 'Time (sec)';
export const DYNO_TIME_HEADER = 'Dyno Time (sec)';
export const TRIGGER_HEADER = 'Trigger';

/** The COBB Accessport names of the columns that desktop tools look up by name. */
const COBB_NAMES_BY_PID = new Map<number | null, string>([
  [0x0c, 'RPM'],
  [0x0d, 'Vehicle Speed'],
  [0x0e, 'Ignition Timing'],
  [0x11, 'Throttle Pos'],
]);

/** Applied in order. */
const ASCII_REPLACEMENTS: [RegExp, string][] = [
  [/°C\b|℃/g, 'C'],
  [/°F\b|℉/g, 'F'],
  [/°/g, 'deg'],
  [/λ/g, 'lambda'],
  [/[\u00b5\u03bc]/g, 'u'],
  [/[²₂]/g, '2'],
  [/³/g, '3'],
  [/[·–−]/g, '-'],
];

const NOT_PRINTABLE_ASCII = /[^ -~]/g;
/** A semicolon starts a new cell in spreadsheets whose locale has a decimal comma. */
const DELIMITERS_AND_QUOTES = /[,;"]/g;
const FORMULA_PREFIX = /^[=+\-@ ]+/;

/** Returns a unique "Name (unit)" header per channel: ASCII that needs no quotes and is never a formula. */
export function buildChannelHeaders(
  channels: Channel[],
  source: Datalog['source'],
  units: UnitSystem,
): string[] {
  const takenHeaders = new Set([TIME_HEADER, DYNO_TIME_HEADER, TRIGGER_HEADER]);
  return channels.map((channel, index) => {
    const name = getColumnName(channel, source) ?? `Channel ${index + 1}`;
    const unitSuffix = getUnitSuffix(channel, units);
    let header = name + unitSuffix;
    for (let occurrence = 2; takenHeaders.has(header); occurrence++) {
      header = `${name} ${occurrence}${unitSuffix}`;
    }
    takenHeaders.add(header);
    return header;
  });
}

/** Returns undefined if no name of the channel has an ASCII letter. */
function getColumnName(
  {pid, name}: Channel,
  source: Datalog['source'],
): string | undefined {
  const cobbName =
    source === 'recorded' ? COBB_NAMES_BY_PID.get(pid) : undefined;
  const catalogueName = pid === null ? undefined : findPidDef(pid)?.name;
  return [cobbName, name, catalogueName]
    .map(candidate => sanitizeHeaderText(candidate ?? ''))
    .find(candidate => /[a-z]/i.test(candidate));
}

function getUnitSuffix(channel: Channel, units: UnitSystem): string {
  const unit = sanitizeHeaderText(getDisplayUnit(channel, units));
  return unit === '' ? '' : ` (${unit === 'rpm' ? 'RPM' : unit})`;
}

function sanitizeHeaderText(text: string): string {
  return ASCII_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    deburr(text),
  )
    .replace(NOT_PRINTABLE_ASCII, ' ')
    .replace(DELIMITERS_AND_QUOTES, ' ')
    .replace(FORMULA_PREFIX, '')
    .replace(/ +/g, ' ')
    .trim();
}
