import clamp from 'lodash-es/clamp';

/** The maxima that PIDs 4F and 50 report. An absent key keeps the standard scale. */
export interface FullScaleValues {
  /** An integer. */
  lambda?: number;
  /** In kPa, a multiple of 10. */
  manifoldPressure?: number;
  /** In g/s, a multiple of 10. */
  massAirFlow?: number;
}

/** value = raw * step + offset */
export interface SignalEncoding {
  byteCount: number;
  step: number;
  offset?: number;
  fullScaleKey?: keyof FullScaleValues;
  /** The constant bytes around the signal: support bits and other sensors. */
  leadingBytes?: number[];
  trailingBytes?: number[];
}

interface EncodedSignal {
  data: number[];
  /** The value that `data` represents. */
  quantizedValue: number;
}

export function encodeBigEndian(value: number, byteCount: number): number[] {
  const bytes = [];
  for (let shift = 8 * (byteCount - 1); shift >= 0; shift -= 8) {
    bytes.push((value >>> shift) & 0xff);
  }
  return bytes;
}

export function encodeSignal(
  encoding: SignalEncoding,
  value: number,
  fullScaleValues: FullScaleValues = {},
): EncodedSignal {
  const {byteCount, fullScaleKey, offset = 0} = encoding;
  const {leadingBytes = [], trailingBytes = []} = encoding;
  const maxRawValue = 256 ** byteCount - 1;
  const fullScaleValue = fullScaleKey && fullScaleValues[fullScaleKey];
  const step = fullScaleValue ? fullScaleValue / maxRawValue : encoding.step;
  const rawValue = clamp(Math.round((value - offset) / step), 0, maxRawValue);
  return {
    data: leadingBytes.concat(
      encodeBigEndian(rawValue, byteCount),
      trailingBytes,
    ),
    quantizedValue: rawValue * step + offset,
  };
}

/** Returns the bitmap of the 32 IDs after `baseId`, or null if the previous bitmap does not announce it. */
export function encodeSupportBitmap(
  supportedIds: number[],
  baseId: number,
): number[] | null {
  const laterIds = supportedIds.filter(id => id > baseId);
  if (baseId > 0 && laterIds.length === 0) {
    return null;
  }
  // Every ID beyond this range sets the lowest bit, which announces the next bitmap.
  const bitmap = laterIds.reduce(
    (bits, id) => bits | (1 << Math.max(0, baseId + 32 - id)),
    0,
  );
  return encodeBigEndian(bitmap, 4);
}
