import {Mutex} from 'async-mutex';
import mitt from 'mitt';
import {getErrorMessage} from '../errors';
import {ObdError} from './obd-error';
import {
  RESPONSE_TIMEOUT_MS,
  type ObdTransport,
  type TransportEvents,
} from './obd-transport';

const PROMPT = '>';

export interface LinkListeners {
  /** `chunk` is Latin-1. */
  onData(chunk: string): void;
  onFailure(error: unknown): void;
}

/** One use of a socket or BLE connection. It can be closed at any time, also before it is open. */
export interface ByteLink {
  open(): Promise<void>;
  write(text: string): Promise<void>;
  close(): Promise<void>;
}

interface PendingOperation {
  resolve(response: string): void;
  reject(error: ObdError): void;
}

/** Prompt assembly, timeouts and the one-command-in-flight rule, for any `ByteLink`. */
export abstract class PromptTransport implements ObdTransport {
  readonly events = mitt<TransportEvents>();
  private readonly mutex = new Mutex();
  private link: ByteLink | null = null;
  private linkClosure = Promise.resolve();
  private isConnected = false;
  private pendingOperation: PendingOperation | null = null;
  private responseBuffer = '';

  protected abstract readonly openTimeoutMs: number;
  protected abstract createLink(listeners: LinkListeners): ByteLink;

  async connect(): Promise<void> {
    if (this.isConnected) {
      return;
    }
    // Events of an earlier link can still arrive, and must not affect this one.
    const link = this.createLink({
      onData: chunk => this.link === link && this.receiveChunk(chunk),
      onFailure: error => this.failLink(link, error),
    });
    this.link = link;
    this.events.emit('status', 'connecting');
    await this.runOperation(this.openTimeoutMs, 'connect', resolve => {
      this.openLink(link).then(
        () => resolve(''),
        error => this.failLink(link, error),
      );
    });
  }

  send(command: string, timeoutMs = RESPONSE_TIMEOUT_MS): Promise<string> {
    return this.mutex.runExclusive(() => {
      const {link} = this;
      if (!link || !this.isConnected) {
        throw new ObdError('linkLost', {command});
      }
      this.responseBuffer = '';
      return this.runOperation(timeoutMs, command, () => {
        link.write(`${command}\r`).catch(error => this.failLink(link, error));
      });
    });
  }

  close(): Promise<void> {
    this.closeLink(new ObdError('linkLost'));
    return this.linkClosure;
  }

  private async openLink(link: ByteLink): Promise<void> {
    // An adapter accepts one client, so the previous link must be gone first.
    await this.linkClosure;
    if (this.link === link) {
      await link.open();
    }
    if (this.link === link) {
      this.isConnected = true;
      this.events.emit('status', 'connected');
    }
  }

  private runOperation(
    timeoutMs: number,
    operation: string,
    startOperation: (resolve: PendingOperation['resolve']) => void,
  ): Promise<string> {
    // A timeout closes the link, so that a late response cannot be taken for the next command's.
    const timeout = setTimeout(
      () => this.closeLink(new ObdError('timeout', {operation, timeoutMs})),
      timeoutMs,
    );
    return new Promise<string>((resolve, reject) => {
      this.pendingOperation = {resolve, reject};
      startOperation(resolve);
    }).finally(() => clearTimeout(timeout));
  }

  private receiveChunk(chunk: string): void {
    if (!this.isConnected || !this.pendingOperation) {
      return;
    }
    const [text, textAfterPrompt] = chunk.split(PROMPT);
    this.responseBuffer += text;
    if (textAfterPrompt !== undefined) {
      this.pendingOperation.resolve(this.responseBuffer);
      this.pendingOperation = null;
    }
  }

  private failLink(link: ByteLink, error: unknown): void {
    if (this.link === link) {
      const kind = this.isConnected ? 'linkLost' : 'connectFailed';
      this.closeLink(
        error instanceof ObdError
          ? error
          : new ObdError(kind, {cause: getErrorMessage(error)}),
      );
    }
  }

  private closeLink(reason: ObdError): void {
    const {link} = this;
    if (!link) {
      return;
    }
    this.link = null;
    this.isConnected = false;
    this.pendingOperation?.reject(reason);
    this.pendingOperation = null;
    // Closing a link that has already dropped rejects, and leaves nothing to release.
    this.linkClosure = link.close().catch(() => {});
    this.events.emit('status', 'disconnected');
  }
}
