/** Buckets of 2 and 4 samples would double an open datalog's memory. */
const FIRST_LEVEL_RATIO = 8;
const LEVEL_RATIO = 2;
/** Every chart has more pixel columns than this, so a coarser level would never be drawn. */
const MAX_COARSEST_BUCKET_COUNT = 64;

/** The extremes of each run of `bucketSize` samples. The last bucket may be shorter. */
export interface MinMaxLevel {
  bucketSize: number;
  mins: Float64Array;
  maxes: Float64Array;
}

/** Returns levels with buckets of 1, 8, 16, 32 and so on samples. */
export function buildMinMaxLevels(values: Float64Array): MinMaxLevel[] {
  let level: MinMaxLevel = {bucketSize: 1, mins: values, maxes: values};
  const levels = [level];
  while (level.mins.length > MAX_COARSEST_BUCKET_COUNT) {
    level = buildCoarserLevel(
      level,
      levels.length === 1 ? FIRST_LEVEL_RATIO : LEVEL_RATIO,
    );
    levels.push(level);
  }
  return levels;
}

function buildCoarserLevel(source: MinMaxLevel, ratio: number): MinMaxLevel {
  const {mins: sourceMins, maxes: sourceMaxes} = source;
  const sourceCount = sourceMins.length;
  const bucketCount = Math.ceil(sourceCount / ratio);
  const mins = new Float64Array(bucketCount);
  const maxes = new Float64Array(bucketCount);

  for (let bucketIndex = 0; bucketIndex < bucketCount; bucketIndex++) {
    const startIndex = bucketIndex * ratio;
    const endIndex =
      bucketIndex === bucketCount - 1 ? sourceCount : startIndex + ratio;
    let min = sourceMins[startIndex];
    let max = sourceMaxes[startIndex];
    // Comparisons instead of Math.min and Math.max, whose calls are slow without a JIT.
    for (let index = startIndex + 1; index < endIndex; index++) {
      const sourceMin = sourceMins[index];
      const sourceMax = sourceMaxes[index];
      if (sourceMin < min) {
        min = sourceMin;
      }
      if (sourceMax > max) {
        max = sourceMax;
      }
    }
    mins[bucketIndex] = min;
    maxes[bucketIndex] = max;
  }
  return {bucketSize: source.bucketSize * ratio, mins, maxes};
}
