export interface LinkTiming {
  /** The Wi-Fi or BLE round trip. */
  linkMs: number;
  ecuMs: number;
  /** The UART time of each character of the command and the response. */
  characterMs: number;
  /** How long adaptive timing waits for further frames when no response count ends the request. */
  adaptiveWaitMs: number;
  resetMs: number;
  protocolSearchMs: number;
}

export const DEFAULT_LINK_TIMING: LinkTiming = {
  linkMs: 15,
  ecuMs: 15,
  characterMs: 0.26,
  adaptiveWaitMs: 50,
  resetMs: 500,
  protocolSearchMs: 400,
};

/** A command's response lines, and how long the adapter is busy before it prints them. */
export interface CommandResult {
  lines: string[];
  busyMs: number;
}
