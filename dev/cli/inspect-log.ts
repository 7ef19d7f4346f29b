import {readFileSync, statSync} from 'node:fs';
import {parseArgs} from 'node:util';
import i18next from 'i18next';
import {
  describeImportFailure,
  describeImportWarnings,
} from '../../components/import/import-messages';
import {ImportError} from '../../services/csv/import/import-error';
import {parseLog, type ParsedLog} from '../../services/csv/import/parse-log';
import {
  assertImportableSize,
  readTextFile,
} from '../../services/csv/import/text-file';
import {GUESSED_TIME_UNITS} from '../../services/csv/import/time-cells';
import {getErrorMessage} from '../../services/errors';
import {en} from '../../translation/resources/en';
import {InMemoryFileSystem} from '../stand-ins/in-memory-file-system';

const USAGE = `Usage: npm run -s inspect-log -- FILE [--time-unit ${GUESSED_TIME_UNITS.join('|')}]`;

function buildReport(log: ParsedLog): object {
  const {durationMs, timeFormat, channels} = log;
  return {
    durationMs,
    timeFormat,
    channels: channels.map(({channel, series, minValue, maxValue}) => ({
      name: channel.name,
      pid: channel.pid,
      unit: channel.unit,
      sampleCount: series.values.length,
      min: minValue,
      max: maxValue,
    })),
    pulls: log.pulls,
    emptyColumnNames: log.emptyColumnNames,
    warnings: describeImportWarnings(log),
  };
}

/** Prints what the app's importer and pull detector read from a file, as JSON with metric values. */
async function main(): Promise<void> {
  await i18next.init({
    lng: 'en',
    resources: {en: {translation: en}},
    interpolation: {escapeValue: false},
  });
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {'time-unit': {type: 'string'}},
  });
  const timeUnit = GUESSED_TIME_UNITS.find(
    unit => unit === values['time-unit'],
  );
  if (positionals.length !== 1 || timeUnit !== values['time-unit']) {
    throw new Error(USAGE);
  }
  const [path] = positionals;
  assertImportableSize(statSync(path).size);
  const fileSystem = new InMemoryFileSystem(
    new Map([[path, readFileSync(path, 'latin1')]]),
  );
  const log = await parseLog(await readTextFile(fileSystem, path), {timeUnit});
  console.log(JSON.stringify(buildReport(log), null, 2));
}

main().catch(error => {
  console.error(
    error instanceof ImportError
      ? describeImportFailure(error)
      : getErrorMessage(error),
  );
  process.exitCode = 1;
});
