import {parseLog} from '../../../../services/csv/import/parse-log';

export function parseLines(lines, options) {
  return parseLog(lines.join('\n'), options);
}

/** Returns `{channelName: {timeMs: value}}`. */
export function getSamples({channels}) {
  return Object.fromEntries(
    channels.map(({channel, series: {timesMs, values}}) => [
      channel.name,
      Object.fromEntries(
        Array.from(timesMs, (timeMs, index) => [timeMs, values[index]]),
      ),
    ]),
  );
}

export async function readSamples(lines) {
  return getSamples(await parseLines(lines));
}
