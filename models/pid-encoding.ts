import type {FullScaleValues} from './ecu';
import type {PidDef} from './pid-catalogue';

// Finer than any PID's step. Rounding keeps 255 * 100 / 255 inside a limit of 100 and shortens the sample file.
const ROUNDING_FACTOR = 1e5;

function scaleRawValue(
  pidDef: PidDef,
  rawValue: number,
  fullScaleValues: FullScaleValues,
): number {
  const fullScaleValue =
    pidDef.fullScaleKey && fullScaleValues[pidDef.fullScaleKey];
  const [numerator, denominator] = fullScaleValue
    ? [fullScaleValue, 256 ** pidDef.valueByteCount - 1]
    : pidDef.scale;
  const value = (rawValue * numerator) / denominator + pidDef.offset;
  return Math.round(value * ROUNDING_FACTOR) / ROUNDING_FACTOR;
}

export function isBitSet(byte: number, bitIndex: number): boolean {
  return ((byte >> bitIndex) & 1) === 1;
}

/** Returns the metric value in a PID's data bytes, or null if they hold no valid signal. */
export function decodePidValue(
  pidDef: PidDef,
  data: number[],
  fullScaleValues: FullScaleValues,
): number | null {
  const {
    byteCount,
    byteOffset,
    valueByteCount,
    isSigned,
    supportBit,
    unavailableBit,
  } = pidDef;
  const isUnsupported =
    supportBit !== undefined && !isBitSet(data[0], supportBit);
  const isUnavailable =
    unavailableBit !== undefined && isBitSet(data[0], unavailableBit);
  if (data.length < byteCount || isUnsupported || isUnavailable) {
    return null;
  }
  const unsignedValue = data
    .slice(byteOffset, byteOffset + valueByteCount)
    .reduce((value, byte) => value * 256 + byte);
  const isNegative = isSigned && isBitSet(data[byteOffset], 7);
  return scaleRawValue(
    pidDef,
    isNegative ? unsignedValue - 256 ** valueByteCount : unsignedValue,
    fullScaleValues,
  );
}

/** Returns the lowest and highest metric values that an ECU can report for a PID. */
export function getReportableRange(
  pidDef: PidDef,
  fullScaleValues: FullScaleValues,
): {min: number; max: number} {
  const rawValueCount = 256 ** pidDef.valueByteCount;
  const minRawValue = pidDef.isSigned ? -rawValueCount / 2 : 0;
  return {
    min: scaleRawValue(pidDef, minRawValue, fullScaleValues),
    max: scaleRawValue(
      pidDef,
      minRawValue + rawValueCount - 1,
      fullScaleValues,
    ),
  };
}

/** Returns the standard formula, such as "(256A+B)/4", where A is the first data byte. */
export function formatPidFormula({
  byteOffset,
  valueByteCount,
  isSigned,
  scale,
  offset,
}: PidDef): string {
  const terms = Array.from({length: valueByteCount}, (_, index) => {
    const weight = 256 ** (valueByteCount - 1 - index);
    const byteName = String.fromCharCode(
      'A'.charCodeAt(0) + byteOffset + index,
    );
    return weight === 1 ? byteName : `${weight}${byteName}`;
  });
  const [numerator, denominator] = scale;
  const scaleText =
    (numerator === 1 ? '' : `×${numerator}`) +
    (denominator === 1 ? '' : `/${denominator}`);
  const offsetText =
    offset === 0 ? '' : `${offset < 0 ? '−' : '+'}${Math.abs(offset)}`;
  const needsParentheses = isSigned || (terms.length > 1 && scaleText !== '');
  const rawText = needsParentheses ? `(${terms.join('+')})` : terms.join('+');
  return (isSigned ? 'signed' : '') + rawText + scaleText + offsetText;
}
