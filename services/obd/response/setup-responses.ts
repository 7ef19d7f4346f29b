import type {AdapterText} from './adapter-text';

/** Clones use many names, but a banner has a word that no frame or "OK" has. */
export function findBanner({lines}: AdapterText): string | undefined {
  return lines.find(line => /ELM|OBD|STN|v\d/i.test(line));
}

export function hasBanner(text: AdapterText): boolean {
  return findBanner(text) !== undefined;
}

export function isSettingResponse({lines, errorKind}: AdapterText): boolean {
  return lines.at(-1) === 'OK' || errorKind === 'unknown-command';
}

export function isSearchFinished({lines, errorKind}: AdapterText): boolean {
  return errorKind
    ? errorKind !== 'stopped'
    : lines.some(line => line !== 'OK');
}

/** "6", or "A6" after an automatic search. */
export function parseProtocolNumber({lines}: AdapterText): number {
  const digit = /^A?([0-9A-C])$/.exec(lines[0] ?? '')?.[1];
  return digit ? parseInt(digit, 16) : 0;
}
