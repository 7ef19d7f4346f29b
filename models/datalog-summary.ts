import {
  getTrimmedRange,
  type ChannelSummary,
  type Datalog,
  type DatalogSummary,
} from './datalog';
import {findRangeViolations} from './range-violations';
import {sliceSeries, type SeriesByChannelId} from './series';
import {calculateStatistics} from './statistics';
import {listCalculatedChannels} from './viewer/calculated-channels';
import {getChannelSeries, trimSeries} from './viewer/channels';

const HISTOGRAM_BIN_COUNT = 32;
export const THUMBNAIL_HEIGHT = 100;
const THUMBNAIL_POINT_COUNT = 48;

export function summarizeDatalog(
  datalog: Datalog,
  seriesByChannelId: SeriesByChannelId,
): DatalogSummary {
  const trimmedRange = getTrimmedRange(datalog);
  const channels: ChannelSummary[] = [];
  const thumbnails = new Map<string, number[]>();
  let violationCount = countCalculatedViolations(datalog, seriesByChannelId);

  for (const channel of datalog.channels) {
    const series = sliceSeries(seriesByChannelId[channel.id], trimmedRange);
    const statistics = calculateStatistics(series);
    if (statistics) {
      const {sampleCount, min, mean, max} = statistics;
      const histogram = buildHistogram(series.values, min, max);
      channels.push({
        channelId: channel.id,
        sampleCount,
        min,
        mean,
        max,
        histogram,
      });
      thumbnails.set(channel.id, buildThumbnail(series.values, min, max));
      violationCount += findRangeViolations(
        series,
        channel,
        datalog.gaps,
      ).length;
    }
  }

  const thumbnail =
    datalog.viewer.displayedChannelIds
      .map(id => thumbnails.get(id))
      .find(Boolean) ?? [];
  return {thumbnail, violationCount, channels};
}

/** Whether the edit from `before` to `after` changes the trim, a range or the thumbnail's channel. */
export function isSummaryAffected(before: Datalog, after: Datalog): boolean {
  return (
    before.trimStartMs !== after.trimStartMs ||
    before.trimEndMs !== after.trimEndMs ||
    before.channels !== after.channels ||
    before.calculatedRanges !== after.calculatedRanges ||
    before.viewer.displayedChannelIds[0] !== after.viewer.displayedChannelIds[0]
  );
}

function countCalculatedViolations(
  datalog: Datalog,
  seriesByChannelId: SeriesByChannelId,
): number {
  return listCalculatedChannels(datalog)
    .filter(({alertBelow, alertAbove}) => alertBelow || alertAbove)
    .flatMap(channel => {
      const series = getChannelSeries(datalog, seriesByChannelId, channel);
      const trimmedSeries = trimSeries(datalog, series, channel);
      return findRangeViolations(trimmedSeries, channel, datalog.gaps);
    }).length;
}

function buildHistogram(
  values: Float64Array,
  min: number,
  max: number,
): number[] {
  const binCounts = new Array<number>(HISTOGRAM_BIN_COUNT).fill(0);
  const binsPerUnit = max > min ? HISTOGRAM_BIN_COUNT / (max - min) : 0;
  const lastBinIndex = HISTOGRAM_BIN_COUNT - 1;
  const sampleCount = values.length;
  for (let index = 0; index < sampleCount; index++) {
    const binIndex = Math.floor((values[index] - min) * binsPerUnit);
    binCounts[binIndex < lastBinIndex ? binIndex : lastBinIndex]++;
  }
  return binCounts;
}

function buildThumbnail(
  values: Float64Array,
  min: number,
  max: number,
): number[] {
  const indexStep = (values.length - 1) / (THUMBNAIL_POINT_COUNT - 1);
  return Array.from({length: THUMBNAIL_POINT_COUNT}, (_, pointIndex) => {
    const value = values[Math.round(pointIndex * indexStep)];
    const fraction = max > min ? (value - min) / (max - min) : 0.5;
    return Math.round(fraction * THUMBNAIL_HEIGHT);
  });
}
