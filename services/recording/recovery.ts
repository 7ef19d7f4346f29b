import type {Datalog} from '../../models/datalog';
import type {AppStorage} from '../storage/app-storage';
import {finalizeDatalog} from './finalization';

interface RecoveryResult {
  recoveredDatalogs: Datalog[];
  /** These stay in status `recording`, so that the next launch tries again. */
  failedDatalogs: Datalog[];
}

/** Call at launch, before any recording starts. */
export function findInterruptedDatalogs({repositories}: AppStorage): Datalog[] {
  return repositories.datalogs
    .getAll()
    .filter(({status}) => status === 'recording');
}

export async function recoverDatalogs(
  storage: AppStorage,
  interruptedDatalogs: Datalog[],
): Promise<RecoveryResult> {
  const result: RecoveryResult = {recoveredDatalogs: [], failedDatalogs: []};
  for (const interruptedDatalog of interruptedDatalogs) {
    try {
      const datalog = await finalizeDatalog(storage, interruptedDatalog.id, {
        stopReason: 'interrupted',
      });
      if (datalog) {
        result.recoveredDatalogs.push(datalog);
      }
    } catch {
      result.failedDatalogs.push(interruptedDatalog);
    }
  }
  return result;
}
