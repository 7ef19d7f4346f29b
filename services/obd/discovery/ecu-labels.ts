import maxBy from 'lodash-es/maxBy';

export const ENGINE_LABEL = 'Engine';
export const TRANSMISSION_LABEL = 'Transmission';

/** 7E9, or a source address from 18 to 1F. */
const TRANSMISSION_RESPONSE_HEADER = /^(7E9|(1.DAF1)?1[89A-F])$/;

interface UnlabelledEcu {
  responseHeader: string;
  /** Such as "ECM-EngineControl". */
  name: string | null;
  supportedPids: number[];
}

export function getEcuLabel(
  ecu: UnlabelledEcu,
  allEcus: UnlabelledEcu[],
): string {
  // The engine has no fixed address, but it supports the most PIDs.
  const engine =
    allEcus.find(({name}) => name?.startsWith('ECM')) ??
    maxBy(allEcus, ({supportedPids}) => supportedPids.length);
  if (ecu === engine) {
    return ENGINE_LABEL;
  }
  if (ecu.name) {
    return ecu.name.startsWith('TCM') ? TRANSMISSION_LABEL : ecu.name;
  }
  return TRANSMISSION_RESPONSE_HEADER.test(ecu.responseHeader)
    ? TRANSMISSION_LABEL
    : 'ECU';
}
