import sortBy from 'lodash-es/sortBy';
import uniq from 'lodash-es/uniq';
import type {Ecu, PidScan} from '../../../models/ecu';
import {formatHexBytes} from '../../../models/hex';
import {ObdError} from '../../transport/obd-error';
import {isCanFormat, type FrameFormat} from '../response/frame-formats';
import {NO_HEADER} from '../response/messages';
import {
  getPayloads,
  isResponseCorrupt,
  type ObdResponse,
} from '../response/obd-response';
import {ENGINE_LABEL, getEcuLabel} from './ecu-labels';
import {readFullScaleValues} from './full-scale-values';
import {scanSupportedPids} from './supported-pids';
import {
  readVehicleInformation,
  type VehicleInformation,
} from './vehicle-information';

export interface DiscoveredEcu
  extends
    PidScan,
    VehicleInformation,
    Pick<Ecu, 'header' | 'label' | 'fullScaleValues'> {
  responseHeader: string;
}

type SendToAllEcus = (request: number[]) => Promise<ObdResponse>;

/** Scans each ECU that answered `firstResponse` (to 0100). The engine comes first in the result. */
export async function discoverEcus(
  sendToAllEcus: SendToAllEcus,
  firstResponse: ObdResponse,
  frameFormat: FrameFormat,
): Promise<DiscoveredEcu[]> {
  const responses = new ResponseCache(sendToAllEcus, firstResponse);
  const ecus: Omit<DiscoveredEcu, 'label'>[] = [];

  for (const responseHeader of uniq(
    firstResponse.messages.map(({header}) => header),
  ).sort()) {
    const scan = await scanSupportedPids(async request =>
      getPayloads(
        await responses.getExpectedResponse(request, responseHeader),
        responseHeader,
      ),
    );
    const fullScaleValues = await readFullScaleValues(
      request => responses.getIntactPayloads(request, responseHeader),
      scan,
    );
    const information = await readVehicleInformation(
      request => responses.getOptionalPayloads(request, responseHeader),
      isCanFormat(frameFormat),
    );
    const header =
      responseHeader === NO_HEADER
        ? frameFormat.engineHeader
        : frameFormat.getRequestHeader(responseHeader);
    ecus.push({
      header,
      responseHeader,
      fullScaleValues,
      ...scan,
      ...information,
    });
  }

  const labelledEcus = ecus.map(ecu => ({
    ...ecu,
    label: getEcuLabel(ecu, ecus),
  }));
  return sortBy(labelledEcus, ({label}) => label !== ENGINE_LABEL);
}

/** Every ECU answers the same request, so each request is sent once. */
class ResponseCache {
  private readonly responsesByCommand = new Map<string, Promise<ObdResponse>>();

  constructor(
    private readonly sendToAllEcus: SendToAllEcus,
    firstResponse: ObdResponse,
  ) {
    this.responsesByCommand.set('0100', Promise.resolve(firstResponse));
  }

  /** Asks a second time if the ECU, which is expected to answer, did not. */
  async getExpectedResponse(
    request: number[],
    responseHeader: string,
  ): Promise<ObdResponse> {
    const response = await this.getResponse(request);
    return getPayloads(response, responseHeader).length > 0
      ? response
      : this.sendToAllEcus(request);
  }

  /** Rejects if the ECU's answer may have been lost, for data without which values would be wrong. */
  async getIntactPayloads(
    request: number[],
    responseHeader: string,
  ): Promise<number[][]> {
    const response = await this.getExpectedResponse(request, responseHeader);
    const payloads = getPayloads(response, responseHeader);
    if (
      payloads.length === 0 &&
      isResponseCorrupt(response) &&
      response.errorKind !== 'unknown-command'
    ) {
      throw new ObdError('adapterFault', {
        command: formatHexBytes(request),
        responseHeader,
      });
    }
    return payloads;
  }

  /** Never rejects, so that an ECU that stalls on an optional request can still be logged. */
  getOptionalPayloads(
    request: number[],
    responseHeader: string,
  ): Promise<number[][]> {
    return this.getResponse(request).then(
      response => getPayloads(response, responseHeader),
      () => [],
    );
  }

  private getResponse(request: number[]): Promise<ObdResponse> {
    const command = formatHexBytes(request);
    const response =
      this.responsesByCommand.get(command) ?? this.sendToAllEcus(request);
    this.responsesByCommand.set(command, response);
    return response;
  }
}
