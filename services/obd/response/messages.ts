/** The header of a message that the adapter printed without one. */
export const NO_HEADER = '';

/** The payload reassembled from one ECU's frames. It starts with the response's service byte. */
export interface ObdMessage {
  /** "7E8" or "18DAF110" on CAN; elsewhere the source address, such as "10". */
  header: string;
  payload: number[];
}

export interface FrameError {
  header: string;
  kind: 'incomplete-message' | 'malformed-frame' | 'checksum-mismatch';
}

export type FrameResult = ObdMessage | FrameError;

export function isMessage(result: FrameResult): result is ObdMessage {
  return 'payload' in result;
}
