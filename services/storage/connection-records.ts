import isMatch from 'lodash-es/isMatch';
import omit from 'lodash-es/omit';
import type {AdapterAddress} from '../../models/adapter';
import type {Ecu} from '../../models/ecu';
import {createId, createTimestamp} from '../../models/record-fields';
import type {DiscoveredEcu} from '../obd/discovery/ecu-discovery';
import type {Repositories} from './app-storage';

export function saveAdapter(
  {adapters}: Repositories,
  address: AdapterAddress,
): void {
  const knownAdapter = adapters
    .getAll()
    .find(adapter => isMatch(adapter, omit(address, 'name')));
  adapters.saveRecord({
    ...address,
    id: knownAdapter?.id ?? createId(),
    lastConnectedAt: createTimestamp(),
  });
}

/** Replaces the cached scan of the ECU with the same vehicle and header. */
export function saveEcuScan(
  {ecus}: Repositories,
  discoveredEcu: DiscoveredEcu,
  vehicleId: string | null,
): Ecu {
  const {header, label, supportedPids, firstUnknownPid, fullScaleValues} =
    discoveredEcu;
  const id =
    ecus
      .getAll()
      .find(ecu => ecu.vehicleId === vehicleId && ecu.header === header)?.id ??
    createId();
  const ecu = {
    id,
    vehicleId,
    header,
    label,
    supportedPids,
    firstUnknownPid,
    fullScaleValues,
    scannedAt: createTimestamp(),
  };
  ecus.saveRecord(ecu);
  return ecu;
}
