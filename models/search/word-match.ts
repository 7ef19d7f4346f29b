import uniq from 'lodash-es/uniq';
import {splitSearchWords} from './text-search';

/** How well a query word matches a field value. */
export const MATCH_QUALITY = {
  none: 0,
  /** The start of a run of letters or digits inside a word, as "c4" is in "EDC17C46". */
  innerPrefix: 1,
  /** "sim", "18" or "simos18" in "Simos 18.1". */
  wordPrefix: 2,
  /** The last runs of letters or digits, as "7" is in "Mk7". */
  suffix: 3,
  /** "simos" or "181" in "Simos 18.1". */
  word: 4,
  /** The whole value: "simos181". */
  value: 5,
};

/** A field value, prepared for `getMatchQuality`. The examples are for "Simos 18.1". */
export interface MatchTarget {
  /** "simos181" */
  compactText: string;
  /** " simos 181 " */
  wordText: string;
  /** " simos181 181 1 " */
  suffixText: string;
  /** "s" and "1": the characters that a matching word can start with. */
  initials: string[];
}

const WORD_SEPARATOR = /[\s/,]+/;
const LETTER_OR_DIGIT_RUN = /\d+|[^\d ]+/g;

/** Splits text into words and removes the punctuation inside each, so "MED17.5.1" equals "med1751". */
export function splitCompactWords(text: string): string[] {
  return text
    .split(WORD_SEPARATOR)
    .map(word => splitSearchWords(word).join(''))
    .filter(Boolean);
}

export function createMatchTarget(value: string): MatchTarget {
  const words = splitCompactWords(value);
  const runs =
    splitSearchWords(value).join(' ').match(LETTER_OR_DIGIT_RUN) ?? [];
  const suffixes = runs.map((_, index) => runs.slice(index).join(''));
  return {
    compactText: words.join(''),
    wordText: ` ${words.join(' ')} `,
    suffixText: ` ${suffixes.join(' ')} `,
    initials: uniq(runs.map(run => run[0])),
  };
}

export function getMatchQuality(target: MatchTarget, word: string): number {
  if (!target.compactText.includes(word)) {
    return MATCH_QUALITY.none;
  }
  if (target.compactText === word) {
    return MATCH_QUALITY.value;
  }
  if (target.wordText.includes(` ${word} `)) {
    return MATCH_QUALITY.word;
  }
  if (target.suffixText.includes(` ${word} `)) {
    return MATCH_QUALITY.suffix;
  }
  if (
    target.compactText.startsWith(word) ||
    target.wordText.includes(` ${word}`)
  ) {
    return MATCH_QUALITY.wordPrefix;
  }
  return target.suffixText.includes(` ${word}`)
    ? MATCH_QUALITY.innerPrefix
    : MATCH_QUALITY.none;
}
