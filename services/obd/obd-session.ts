import {Mutex} from 'async-mutex';
import type {TransportKind} from '../../models/adapter';
import {ObdError} from '../transport/obd-error';
import type {ObdTransport} from '../transport/obd-transport';
import {discoverEcus, type DiscoveredEcu} from './discovery/ecu-discovery';
import {Elm327Client} from './elm327-client';
import {PidReader, type ReadResult} from './polling/pid-reader';
import {isCanFormat} from './response/frame-formats';

export interface SessionInfo {
  adapterVersion: string;
  protocolNumber: number;
  vin: string | null;
  /** The engine comes first. */
  ecus: DiscoveredEcu[];
}

export type SessionProgress = Partial<
  Pick<SessionInfo, 'adapterVersion' | 'protocolNumber'>
>;

/**
 * A connection to one vehicle. Operations run one at a time. After one fails, the next first
 * restores the link, the adapter's settings, the protocol and the header.
 */
export class ObdSession {
  isLinkUp = false;
  private readonly client: Elm327Client;
  private readonly mutex = new Mutex();
  private ecus: DiscoveredEcu[] = [];
  private targetReader: PidReader | null = null;
  /** The ECU for which the adapter's header was chosen. Null means all of them. */
  private addressedEcu: DiscoveredEcu | null = null;
  private needsRestore = false;
  private isClosed = false;

  constructor(
    readonly transport: ObdTransport,
    readonly transportKind: TransportKind,
  ) {
    this.client = new Elm327Client(transport);
    transport.events.on('status', status => {
      this.isLinkUp = status === 'connected';
    });
  }

  /** Connects, initialises the adapter, discovers the ECUs and targets the engine. */
  async openSession(
    onProgress?: (progress: SessionProgress) => void,
  ): Promise<SessionInfo> {
    const {client} = this;
    await this.openLink();
    const adapterVersion = await client.initializeAdapter();
    onProgress?.({adapterVersion});
    const firstResponse = await client.connectToVehicle();
    const {protocolNumber, frameFormat} = client;
    onProgress?.({adapterVersion, protocolNumber});
    this.ecus = await discoverEcus(
      request =>
        this.runOnAllEcus(() => client.sendRequestWithRetries(request)),
      firstResponse,
      frameFormat,
    );
    await this.selectEcu(this.ecus[0].header);
    return {
      adapterVersion,
      protocolNumber,
      vin: this.ecus.find(({vin}) => vin)?.vin ?? null,
      ecus: this.ecus,
    };
  }

  closeSession(): Promise<void> {
    this.isClosed = true;
    return this.transport.close();
  }

  getTargetEcu(): DiscoveredEcu {
    return this.getTargetReader().ecu;
  }

  /** The target changes at once, so every later read comes from it. */
  async selectEcu(header: string): Promise<void> {
    const ecu = this.ecus.find(candidate => candidate.header === header);
    if (!ecu) {
      throw new Error(
        `No ECU has the header ${header}; found ${this.ecus.map(candidate => candidate.header).join(', ')}`,
      );
    }
    const reader = new PidReader(this.client, ecu);
    this.targetReader = reader;
    await this.runOperation(() => this.addressEcu(reader));
  }

  planRequests(pids: number[]): number[][] {
    return this.getTargetReader().planRequests(pids);
  }

  /** Reads one PID, or one of the requests that `planRequests` returned, from the target ECU. */
  readPids(pids: number[]): Promise<ReadResult> {
    return this.runOperation(async () => {
      const reader = this.getTargetReader();
      if (this.addressedEcu !== reader.ecu) {
        await this.addressEcu(reader);
      }
      return reader.readPids(pids);
    });
  }

  /** Runs `operation` with the functional header, so that every ECU answers its requests. */
  runOnAllEcus<Result>(
    operation: (client: Elm327Client, ecus: DiscoveredEcu[]) => Promise<Result>,
  ): Promise<Result> {
    return this.runOperation(async () => {
      if (this.addressedEcu) {
        await this.restoreFunctionalHeader();
        this.addressedEcu = null;
      }
      return operation(this.client, this.ecus);
    });
  }

  private runOperation<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      if (this.needsRestore) {
        await this.openLink();
        await this.client.restoreAdapter();
        await this.client.connectToVehicle();
        this.addressedEcu = null;
        this.needsRestore = false;
      }
      try {
        return await operation();
      } catch (error) {
        this.needsRestore = true;
        throw error;
      }
    });
  }

  private async openLink(): Promise<void> {
    if (this.isClosed) {
      throw new ObdError('linkLost');
    }
    if (!this.isLinkUp) {
      await this.transport.connect();
    }
  }

  /** Some gateways and clones answer only functional requests. Responses are filtered by header either way. */
  private async addressEcu(reader: PidReader): Promise<void> {
    const isAddressable =
      isCanFormat(this.client.frameFormat) &&
      (await this.client.setHeader(reader.ecu.header)) &&
      (await reader.isEcuResponding());
    if (!isAddressable) {
      await this.restoreFunctionalHeader();
    }
    this.addressedEcu = reader.ecu;
  }

  private async restoreFunctionalHeader(): Promise<void> {
    const {functionalHeader} = this.client.frameFormat;
    if (functionalHeader) {
      await this.client.setHeader(functionalHeader);
    }
  }

  private getTargetReader(): PidReader {
    if (!this.targetReader) {
      throw new Error(
        'The session has no target ECU before openSession resolves',
      );
    }
    return this.targetReader;
  }
}
