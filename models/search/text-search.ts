import deburr from 'lodash-es/deburr';

/** Splits text into lower-case words without accents or ASCII punctuation. */
export function splitSearchWords(text: string): string[] {
  return deburr(text)
    .toLowerCase()
    .split(/[\s!-/:-@[-`{-~]+/)
    .filter(Boolean);
}

/** Joins `fields` into the text that `matchesAllWords` searches. */
export function buildSearchText(fields: (string | null | undefined)[]): string {
  return splitSearchWords(fields.join(' ')).join(' ');
}

export function matchesAllWords(
  searchText: string,
  queryWords: string[],
): boolean {
  return queryWords.every(word => searchText.includes(word));
}
