const LEVEL_RATIO = 8;

/** The extremes of each run of `bucketSize` samples. The last bucket may be shorter. */
export interface MinMaxLevel {
  bucketSize: number;
  mins: Float64Array;
  maxes: Float64Array;
}

/** Returns levels with buckets of 1, 8, 64 and so on samples, up to a level with one bucket. */
export function buildMinMaxLevels(values: Float64Array): MinMaxLevel[] {
  let level: MinMaxLevel = {bucketSize: 1, mins: values, maxes: values};
  const levels = [level];
  while (level.mins.length > 1) {
    level = buildCoarserLevel(level);
    levels.push(level);
  }
  return levels;
}

function buildCoarserLevel(source: MinMaxLevel): MinMaxLevel {
  const {mins: sourceMins, maxes: sourceMaxes} = source;
  const sourceCount = sourceMins.length;
  const bucketCount = Math.ceil(sourceCount / LEVEL_RATIO);
  const mins = new Float64Array(bucketCount);
  const maxes = new Float64Array(bucketCount);

  for (let bucketIndex = 0; bucketIndex < bucketCount; bucketIndex++) {
    const startIndex = bucketIndex * LEVEL_RATIO;
    const endIndex =
      bucketIndex === bucketCount - 1 ? sourceCount : startIndex + LEVEL_RATIO;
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
  return {bucketSize: source.bucketSize * LEVEL_RATIO, mins, maxes};
}
