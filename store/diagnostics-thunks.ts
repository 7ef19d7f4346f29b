import {evaluateClear} from '../models/diagnostics/clear-result';
import {createDtcScan, type DtcScan} from '../models/dtc-scan';
import {sendClearRequest} from '../services/obd/diagnostics/clear-codes';
import {readEcuReports} from '../services/obd/diagnostics/read-codes';
import type {ObdSession} from '../services/obd/obd-session';
import {getObdErrorKind} from '../services/transport/obd-error';
import {runAdapterActivity} from './adapter-activity-thunks';
import type {AppThunk} from './app-store';
import {selectSessionInfo} from './connection-slice';
import {
  clearEvaluated,
  clearRequested,
  operationFailed,
  operationStarted,
  operationSucceeded,
  type DiagnosticOperation,
} from './diagnostics-slice';

export function readCodes(vehicleId: string | null): AppThunk<Promise<void>> {
  return dispatch =>
    dispatch(
      runOperation('reading', session =>
        dispatch(scanVehicle(session, vehicleId, 'read')),
      ),
    );
}

/** Saves a scan of what is about to be erased, clears the codes and scans again. */
export function clearCodes(vehicleId: string | null): AppThunk<Promise<void>> {
  return dispatch =>
    dispatch(
      runOperation('clearing', async session => {
        await dispatch(scanVehicle(session, vehicleId, 'beforeClear'));
        dispatch(clearRequested());
        const responses = await sendClearRequest(session);
        const {ecus} = await dispatch(
          scanVehicle(session, vehicleId, 'afterClear'),
        );
        dispatch(clearEvaluated(evaluateClear(responses, ecus)));
      }),
    );
}

export function assignScanVehicle(
  scanId: string,
  vehicleId: string | null,
): AppThunk {
  return (_dispatch, _getState, {storage}) => {
    storage.repositories.dtcScans.updateRecord(scanId, {vehicleId});
  };
}

export function deleteScan(scanId: string): AppThunk {
  return (_dispatch, _getState, {storage}) =>
    storage.repositories.dtcScans.deleteRecord(scanId);
}

export function shareScanReport(
  title: string,
  text: string,
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {device}) =>
    device.sharing.shareText(title, text);
}

/** Stores an `ObdError` for the screen to explain, and rejects with any other error. */
function runOperation(
  operation: DiagnosticOperation,
  runWithSession: (session: ObdSession) => Promise<unknown>,
): AppThunk<Promise<void>> {
  return dispatch =>
    dispatch(
      runAdapterActivity('scanning', async session => {
        dispatch(operationStarted(operation));
        try {
          await runWithSession(session);
          dispatch(operationSucceeded());
        } catch (error) {
          const errorKind = getObdErrorKind(error);
          dispatch(operationFailed(errorKind));
          if (!errorKind) {
            throw error;
          }
        }
      }),
    );
}

function scanVehicle(
  session: ObdSession,
  vehicleId: string | null,
  reason: DtcScan['reason'],
): AppThunk<Promise<DtcScan>> {
  return async (_dispatch, getState, {storage}) => {
    const sessionInfo = selectSessionInfo(getState());
    const translatedLabels = new Map(
      sessionInfo?.ecus.map(({header, label}) => [header, label]),
    );
    const reports = await readEcuReports(session);
    const scan = createDtcScan({
      vehicleId,
      vin: sessionInfo?.vin ?? null,
      reason,
      ecus: reports.map(report => ({
        ...report,
        label: translatedLabels.get(report.header) ?? report.label,
      })),
    });
    storage.repositories.dtcScans.saveRecord(scan);
    return scan;
  };
}
