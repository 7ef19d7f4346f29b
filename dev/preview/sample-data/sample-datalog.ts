import {createDatalog, type Datalog} from '../../../models/datalog';
import type {ParameterGroup} from '../../../models/parameter-group';
import {createPidChannel} from '../../../models/pid-catalogue';
import {createSeries, type Series} from '../../../models/series';
import type {AppStorage} from '../../../services/storage/app-storage';
import {saveDatalogWithSeries} from '../../../services/storage/datalog-storage';
import {
  simulateDrive,
  type DriveState,
} from '../../simulator/vehicle/drive-model';
import {encodeSignal} from '../../simulator/vehicle/signal-encoding';
import {ENGINE_SIGNALS} from '../../simulator/vehicle/signals';
import type {SampleDrive} from './sample-drives';

const SAMPLE_INTERVAL_MS = 100;
/** The precision of a recorded value. */
const ROUNDING_FACTOR = 1e5;

function sampleSignal(pid: number, states: DriveState[]): Series {
  const [encoding, getValue] = ENGINE_SIGNALS[pid];
  return createSeries(
    states.map(({timeMs}) => timeMs),
    states.map(state => {
      const {quantizedValue} = encodeSignal(encoding, getValue(state));
      return Math.round(quantizedValue * ROUNDING_FACTOR) / ROUNDING_FACTOR;
    }),
  );
}

/** Stores `drive` as if it had been recorded with `group`. */
export function saveSampleDatalog(
  storage: AppStorage,
  group: ParameterGroup,
  drive: SampleDrive,
  fields: Pick<Datalog, 'name'> & Partial<Datalog>,
): Promise<Datalog> {
  const datalog = createDatalog({
    groupId: group.id,
    groupName: group.name,
    units: group.units,
    channels: group.parameters.map(createPidChannel),
    stopReason: 'user',
    ...fields,
  });
  const states = simulateDrive(
    drive.phases,
    drive.tune,
    SAMPLE_INTERVAL_MS,
  ).filter(
    ({timeMs}) =>
      !datalog.gaps.some(gap => timeMs > gap.startMs && timeMs < gap.endMs),
  );
  const series = Object.fromEntries(
    group.parameters.map(({pid}, index) => [
      datalog.channels[index].id,
      sampleSignal(pid, states),
    ]),
  );
  return saveDatalogWithSeries(storage, datalog, series);
}
