/** Patterns for a line without spaces. Earlier rows win when a response has several errors. */
const ERROR_PATTERNS = [
  ['adapter-reset', /LVRESET/],
  ['internal-error', /ERR\d\d/],
  ['low-power-alert', /(ACT|LP)ALERT/],
  ['unable-to-connect', /NABLETO/],
  ['bus-init-error', /BUSINIT.*(ERROR|BUS)/],
  ['can-error', /CANERROR/],
  ['bus-busy', /BUSBUSY/],
  ['bus-error', /BUSERROR|^ERROR$/],
  ['feedback-error', /FBERROR/],
  ['stopped', /STOPPED/],
  ['buffer-full', /BUFFERFULL/],
  ['data-error', /DATAERROR/],
  ['rx-error', /RXERROR|RXTIMEOUT/],
  ['no-data', /NODATA/],
  ['unknown-command', /^\?/],
] as const;

/** `unexpected-reply` means that nothing in the response answers the command. */
export type AdapterErrorKind =
  (typeof ERROR_PATTERNS)[number][0] | 'unexpected-reply';

const PROGRESS_PREFIX = /^(SEARCHING|BUS INIT:[. ]*OK)?[. ]*/;
const HEX_LINE = /^[0-9A-F :]+$/;

export interface AdapterText {
  /** The lines other than the echo, progress reports and errors. */
  lines: string[];
  errorKind: AdapterErrorKind | null;
}

export function compactLine(line: string): string {
  return line.replaceAll(' ', '').toUpperCase();
}

export function isBanner(line: string): boolean {
  return /ELM ?327/i.test(line);
}

function findErrorKind(lines: string[]): AdapterErrorKind | null {
  const textLines = lines.filter(line => !HEX_LINE.test(line)).map(compactLine);
  if (textLines.length === 0) {
    return null;
  }
  return (
    ERROR_PATTERNS.find(([, pattern]) =>
      textLines.some(line => pattern.test(line)),
    )?.[0] ?? null
  );
}

export function parseAdapterText(
  command: string,
  response: string,
): AdapterText {
  const lines = response
    .replace(/[^ -~\r\n]/g, '')
    .split(/[\r\n]/)
    .map(line => line.trim().replace(PROGRESS_PREFIX, ''))
    .filter(line => line !== '' && compactLine(line) !== command);
  const errorKind = findErrorKind(lines);
  return {
    lines: errorKind ? lines.filter(line => !findErrorKind([line])) : lines,
    errorKind,
  };
}
