import type {Emitter} from 'mitt';

export const RESPONSE_TIMEOUT_MS = 5000;
export const CONNECT_TIMEOUT_MS = 5000;

export type TransportStatus = 'disconnected' | 'connecting' | 'connected';
export type TransportEvents = {status: TransportStatus};

/** A link to an ELM327 adapter. Every failure is an `ObdError`. */
export interface ObdTransport {
  readonly events: Emitter<TransportEvents>;
  connect(): Promise<void>;
  /** Sends `command` and a CR, and resolves to the text before the next `>` prompt. */
  send(command: string, timeoutMs?: number): Promise<string>;
  close(): Promise<void>;
}
