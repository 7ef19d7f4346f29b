import {MAX_DATALOG_NAME_LENGTH} from '../datalog';

const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Returns "Pull (copy)", then "Pull (copy 2)" and so on, shortening `name` to fit the length limit. */
export function createCopyName(
  name: string,
  copyLabel: string,
  takenNames: string[],
): string {
  for (let copyNumber = 1; ; copyNumber++) {
    const suffix =
      copyNumber === 1 ? ` (${copyLabel})` : ` (${copyLabel} ${copyNumber})`;
    const prefix = name
      .slice(0, MAX_DATALOG_NAME_LENGTH - suffix.length)
      .replace(TRAILING_HIGH_SURROGATE, '');
    if (!takenNames.includes(prefix + suffix)) {
      return prefix + suffix;
    }
  }
}
