const COPY_SUFFIX = / \(\d{1,2}\)$/;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Returns "Pull (2)", with the lowest free number, shortened to `maxLength`. */
export function createCopyName(
  name: string,
  takenNames: string[],
  maxLength: number,
): string {
  const baseName = name.replace(COPY_SUFFIX, '');
  for (let copyNumber = 2; ; copyNumber++) {
    const suffix = ` (${copyNumber})`;
    const prefix = baseName
      .slice(0, maxLength - suffix.length)
      .replace(TRAILING_HIGH_SURROGATE, '')
      .trimEnd();
    if (!takenNames.includes(prefix + suffix)) {
      return prefix + suffix;
    }
  }
}
