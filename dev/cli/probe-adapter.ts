import {createDatalog} from '../../models/datalog';
import {findSourcesByStatus} from '../../models/diagnostics/scan-codes';
import {collectCodes, type CodeList} from '../../models/dtc-scan';
import {
  createDefaultParameter,
  createPidChannel,
} from '../../models/pid-catalogue';
import {getErrorMessage} from '../../services/errors';
import {readEcuReports} from '../../services/obd/diagnostics/read-codes';
import {ObdSession} from '../../services/obd/obd-session';
import {Recorder} from '../../services/recording/recorder';
import {openStorage} from '../../services/storage/app-storage';
import {loadDatalogSeries} from '../../services/storage/datalog-storage';
import {WifiTransport} from '../../services/transport/wifi-transport';
import {InMemoryFileSystem} from '../stand-ins/in-memory-file-system';
import {InMemoryKeyValueStore} from '../stand-ins/in-memory-key-value-store';
import {createNodeTcpSocket} from './node-tcp-socket';
import {parseProbeOptions, type ProbeOptions} from './probe-options';

/** Node's timers can fire 1 ms early, which would put `--seconds 1` under the minimum duration. */
const TIMER_MARGIN_MS = 2;

/** Rejects if a list is incomplete, because the output could not tell that from an absence of codes. */
async function readCodes(session: ObdSession): Promise<object> {
  const ecus = await readEcuReports(session);
  const codes = {
    stored: collectCodes(ecus, 'stored'),
    pending: collectCodes(ecus, 'pending'),
  };
  const formatLists = (status: CodeList['status']): string =>
    findSourcesByStatus(ecus, status)
      .filter(({category}) => category in codes)
      .map(({ecu, category}) => `${ecu.header} ${category}`)
      .join(', ');
  const failedLists = formatLists('failed');
  const unsupportedLists = formatLists('unsupported');
  if (failedLists) {
    throw new Error(
      `Incomplete code lists: ${failedLists} (received=${JSON.stringify(codes)})`,
    );
  }
  if (unsupportedLists) {
    console.error(`Unsupported code lists: ${unsupportedLists}`);
  }
  return codes;
}

async function recordDatalog(
  session: ObdSession,
  options: ProbeOptions,
): Promise<object> {
  const storage = await openStorage({
    keyValueStore: new InMemoryKeyValueStore(),
    fileSystem: new InMemoryFileSystem(),
  });
  const channels = options.pids
    .map(createDefaultParameter)
    .map(createPidChannel);
  const recorder = await Recorder.startRecording({
    storage,
    session,
    datalog: createDatalog({name: 'Probe', units: 'metric', channels}),
    maxHz: options['max-hz'],
  });
  const timeout = setTimeout(
    () => recorder.stopRecording('user'),
    1000 * options.seconds + TIMER_MARGIN_MS,
  );
  const {cause, datalog} = await recorder.result.finally(() =>
    clearTimeout(timeout),
  );
  if (!datalog) {
    throw new Error(`Less than 1 s of samples was recorded (cause=${cause})`);
  }
  const seriesByChannelId = await loadDatalogSeries(storage, datalog);
  return {
    durationMs: datalog.durationMs,
    sampleCount: datalog.sampleCount,
    stopReason: datalog.stopReason,
    skippedPids: datalog.skippedPids.map(({pid}) => pid),
    gaps: datalog.gaps,
    series: channels.map(({id, pid}) => ({
      pid,
      timesMs: [...seriesByChannelId[id].timesMs],
      values: [...seriesByChannelId[id].values],
    })),
  };
}

async function main(): Promise<void> {
  const options = parseProbeOptions(process.argv.slice(2));
  const session = new ObdSession(
    new WifiTransport(createNodeTcpSocket, options.host, options.port),
    'wifi',
  );
  try {
    const {protocolNumber, vin, ecus} = await session.openSession();
    if (options.ecu) {
      await session.selectEcu(options.ecu);
    }
    const report = {
      protocol: protocolNumber,
      vin,
      ecus: ecus.map(({header, label, supportedPids}) => ({
        header,
        label,
        supportedPids,
      })),
      codes: options.codes ? await readCodes(session) : undefined,
      datalog: await recordDatalog(session, options),
    };
    console.log(JSON.stringify(report));
  } finally {
    await session.closeSession();
  }
}

main().catch(error => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
