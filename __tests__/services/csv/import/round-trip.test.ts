import {
  createDefaultParameter,
  createPidChannel,
  getPidDefs,
} from '../../../../models/pid-catalogue';
import {
  convertToDisplay,
  getDisplayDecimalCount,
} from '../../../../models/units';
import {generateCsvChunks} from '../../../../services/csv/export/csv-chunks';
import {parseLog} from '../../../../services/csv/import/parse-log';
import {completeDatalog} from '../../../../services/storage/datalog-storage';
import {buildDatalog, buildSeries} from '../../../support/fixtures';

const CHANNELS = getPidDefs()
  .filter(({isLoggable}) => isLoggable)
  .map(({pid}) => createPidChannel(createDefaultParameter(pid)));

function exportChannel(channel, series, units) {
  const seriesByChannelId = {[channel.id]: series};
  const datalog = completeDatalog(
    buildDatalog({channels: [channel]}),
    seriesByChannelId,
  );
  return Array.from(
    generateCsvChunks(datalog, seriesByChannelId, units),
    ({text}) => text,
  ).join('');
}

function describeChannel({channel, series}, units) {
  const {pid, quantity, unit} = channel;
  const displayedValues = Array.from(series.values, value =>
    convertToDisplay(value, quantity, units).toFixed(
      getDisplayDecimalCount(channel, units),
    ),
  );
  return {pid, quantity, unit, timesMs: series.timesMs, displayedValues};
}

describe.each(['metric', 'imperial'])('an export in %s units', units => {
  it.each(CHANNELS)('imports $name with its PID and values', async channel => {
    const series = buildSeries([channel.min, channel.max], 1000);
    const {channels} = await parseLog(exportChannel(channel, series, units));
    expect(describeChannel(channels[0], units)).toEqual(
      describeChannel({channel, series}, units),
    );
  });
});
