import {AtInterpreter, type AdapterHardware} from './at-interpreter';
import type {ResponseDamage} from './frame-text';
import {ObdInterpreter} from './obd-interpreter';

const MAX_RECORDED_COMMAND_COUNT = 2000;

/** `uartMs` is the time that the command and `text` spend on the chip's serial port. */
type OutputListener = (text: string, uartMs: number) => void;

/** The serial side of an ELM327: command assembly, echo, line endings, the prompt and interruption. */
export class Elm327Chip {
  /** The latest commands, in upper case and without spaces. */
  readonly receivedCommands: string[] = [];
  private readonly atInterpreter: AtInterpreter;
  private readonly obdInterpreter: ObdInterpreter;
  private input = '';
  private previousCommand = '';
  private busyTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly hardware: AdapterHardware,
    private readonly onOutput: OutputListener,
  ) {
    this.atInterpreter = new AtInterpreter(hardware);
    this.obdInterpreter = new ObdInterpreter(
      hardware,
      this.atInterpreter.settings,
    );
  }

  receiveText(text: string): void {
    for (const character of text.replace(/\n/g, '')) {
      if (this.busyTimer !== undefined) {
        // The rest of `text` is lost while the chip aborts.
        this.abortCommand();
        this.printLines(['STOPPED']);
        return;
      }
      this.input += character;
      if (character === '\r') {
        this.runInput();
      }
    }
  }

  abortCommand(): void {
    clearTimeout(this.busyTimer);
    this.busyTimer = undefined;
    this.input = '';
  }

  triggerLowVoltageReset(): void {
    this.abortCommand();
    this.atInterpreter.restoreDefaults();
    this.printLines(['LV RESET']);
  }

  damageNextResponse(damage: ResponseDamage): void {
    this.obdInterpreter.pendingDamage = damage;
  }

  private runInput(): void {
    const {input} = this;
    this.input = '';
    // A bare CR repeats the previous command.
    const command =
      input.replace(/\s/g, '').toUpperCase() || this.previousCommand;
    this.recordCommand(command);
    // Read first, because ATE0 is itself still echoed.
    const echo = this.atInterpreter.settings.hasEcho ? input : '';
    const {lines, busyMs} = command.startsWith('AT')
      ? this.atInterpreter.runCommand(command.slice(2))
      : this.obdInterpreter.runCommand(command);
    const finishCommand = (): void => {
      this.busyTimer = undefined;
      this.printLines(lines, echo, input.length);
    };
    if (busyMs > 0) {
      this.busyTimer = setTimeout(finishCommand, busyMs);
    } else {
      finishCommand();
    }
  }

  private recordCommand(command: string): void {
    this.previousCommand = command;
    this.receivedCommands.push(command);
    if (this.receivedCommands.length > MAX_RECORDED_COMMAND_COUNT) {
      this.receivedCommands.shift();
    }
  }

  private printLines(lines: string[], echo = '', inputLength = 0): void {
    const lineEnding = this.atInterpreter.settings.hasLinefeeds ? '\r\n' : '\r';
    const text = echo + [...lines, '', '>'].join(lineEnding);
    this.onOutput(
      text,
      (inputLength + text.length) * this.hardware.timing.characterMs,
    );
  }
}
