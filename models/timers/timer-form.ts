import mapValues from 'lodash-es/mapValues';
import round from 'lodash-es/round';
import {z} from 'zod';
import {
  formatNumber,
  type NumberSeparators,
  type ParsedNumber,
  parsedNumberSchema,
  parseNumber,
} from '../number-text';
import {
  MAX_REPORTED_SPEED_KMH,
  speedPairSchema,
  timerTestSchema,
  type SpeedPair,
  type TimerFields,
} from '../timer';
import {convertToDisplay, convertToMetric, type UnitSystem} from '../units';

const MAX_DECIMAL_COUNT = 1;

export interface SpeedFormat {
  units: UnitSystem;
  separators: NumberSeparators;
}

interface SpeedField {
  text: string;
  /** The unrounded speed, which applies until `text` is edited. */
  exactKmh: number;
}

export type PairDraft = Record<keyof SpeedPair, SpeedField>;

export interface TimerFormValues extends Omit<TimerFields, 'pairs'> {
  pairs: PairDraft[];
}

export const BLANK_PAIR_DRAFT: PairDraft = {
  entry: {text: '', exactKmh: 0},
  exit: {text: '', exactKmh: 0},
};

/** "60" or "62.1" */
export function formatPairSpeed(
  speedKmh: number,
  {units, separators}: SpeedFormat,
): string {
  const speed = round(
    convertToDisplay(speedKmh, 'speed', units),
    MAX_DECIMAL_COUNT,
  );
  const decimalCount = Number.isInteger(speed) ? 0 : MAX_DECIMAL_COUNT;
  return formatNumber(speed, decimalCount, separators);
}

function createSpeedField(speedKmh: number, format: SpeedFormat): SpeedField {
  return {text: formatPairSpeed(speedKmh, format), exactKmh: speedKmh};
}

/** The parsed value is in km/h. */
function parseSpeedField(
  {text, exactKmh}: SpeedField,
  format: SpeedFormat,
): ParsedNumber {
  if (text === formatPairSpeed(exactKmh, format)) {
    return {isValid: true, value: exactKmh};
  }
  const parsed = parseNumber(text, MAX_DECIMAL_COUNT, format.separators);
  return parsed.isValid
    ? {...parsed, value: convertToMetric(parsed.value, 'speed', format.units)}
    : parsed;
}

export function createPairDraft(
  pair: SpeedPair,
  format: SpeedFormat,
): PairDraft {
  return mapValues(pair, speedKmh => createSpeedField(speedKmh, format));
}

export function hasSameTexts(first: PairDraft, second: PairDraft): boolean {
  return (
    first.entry.text === second.entry.text &&
    first.exit.text === second.exit.text
  );
}

/** Removes `preset` if `drafts` has it, and otherwise adds it instead of any blank drafts. */
export function togglePairDraft(
  drafts: PairDraft[],
  preset: PairDraft,
): PairDraft[] {
  const omitDraft = (omittedDraft: PairDraft): PairDraft[] =>
    drafts.filter(draft => !hasSameTexts(draft, omittedDraft));
  return drafts.some(draft => hasSameTexts(draft, preset))
    ? omitDraft(preset)
    : [...omitDraft(BLANK_PAIR_DRAFT), preset];
}

export function isExitUnreachable(
  {exit}: PairDraft,
  format: SpeedFormat,
): boolean {
  const parsed = parseSpeedField(exit, format);
  return parsed.isValid && parsed.value > MAX_REPORTED_SPEED_KMH;
}

/** Rewrites the speeds in `targetUnits` without changing them. Text that is not a number stays. */
export function convertPairDraft(
  draft: PairDraft,
  format: SpeedFormat,
  targetUnits: UnitSystem,
): PairDraft {
  return mapValues(draft, field => {
    const parsed = parseSpeedField(field, format);
    return parsed.isValid
      ? createSpeedField(parsed.value, {...format, units: targetUnits})
      : field;
  });
}

const parsedFormSchema = timerTestSchema.omit({id: true}).extend({
  pairs: z
    .array(
      z
        .object({entry: parsedNumberSchema, exit: parsedNumberSchema})
        .pipe(speedPairSchema),
    )
    .pipe(timerTestSchema.shape.pairs),
});

/** Converts the editor's values to a timer's fields. A speed's error is at `pairs.<index>.entry` or `.exit`. */
export function createTimerFormSchema(
  separators: NumberSeparators,
): z.ZodType<TimerFields, TimerFormValues> {
  return z
    .custom<TimerFormValues>()
    .transform(values => ({
      ...values,
      pairs: values.pairs.map(draft =>
        mapValues(draft, field =>
          parseSpeedField(field, {units: values.units, separators}),
        ),
      ),
    }))
    .pipe(parsedFormSchema);
}
