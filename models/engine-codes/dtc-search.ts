import {SearchIndex, type SearchField} from '../search/search-index';
import {MATCH_QUALITY} from '../search/word-match';
import {
  filterByCodePrefix,
  findByCode,
  type DtcDefinition,
} from './dtc-definition';
import {DTC_LENGTH, extractCodes, parseCodePrefixes} from './dtc-format';

export interface SearchVocabulary {
  /** Extra search words for a lower-case word of a description. */
  synonyms: Record<string, string | undefined>;
  /** Symptoms and parts that find every code with a given guide ID. */
  guideKeywords: Record<string, string | undefined>;
}

export interface DtcSearchData extends SearchVocabulary {
  /** Sorted by code. */
  definitions: DtcDefinition[];
  /** Precede the other definitions among equally good word matches. */
  preferredDefinitions: DtcDefinition[];
}

/** A definition, or a well-formed code that has none. */
export type DtcMatch = DtcDefinition | {code: string};

const WORD_SEPARATOR = /[ ,:()]+/;
/** Indexed whole, so that "bank 1 sensor 2" ranks above bank 2, sensor 1. */
const LOCATIONS = /(bank|sensor|cylinder) \d+/g;
/** The trailing space keeps a last word that is still being typed, such as "in" for "intake". */
const STOP_WORDS = /\b(code|in|of|on|or|the) /gi;

function createDescriptionField(
  synonyms: SearchVocabulary['synonyms'],
): SearchField<DtcDefinition> {
  return {
    priority: 0,
    getValues: ({description}) => {
      const text = description.toLowerCase();
      const words = text.split(WORD_SEPARATOR);
      return words
        .map(word => synonyms[word])
        .concat(words, text.match(LOCATIONS) ?? []);
    },
  };
}

/** Finds trouble codes by code, however it is typed, or by the words of their descriptions. */
export class DtcSearch {
  private readonly definitions: DtcDefinition[];
  private readonly wordIndex: SearchIndex<DtcDefinition>;

  constructor({
    definitions,
    preferredDefinitions,
    synonyms,
    guideKeywords,
  }: DtcSearchData) {
    this.definitions = definitions;
    this.wordIndex = new SearchIndex(
      [...new Set([...preferredDefinitions, ...definitions])],
      [
        createDescriptionField(synonyms),
        {priority: 0, getValues: ({guideId}) => [guideKeywords[guideId]]},
      ],
    );
  }

  findMatches(query: string): DtcMatch[] {
    const codes = extractCodes(query);
    if (codes.length > 0) {
      return codes.map(code => findByCode(this.definitions, code) ?? {code});
    }
    const text = query.replace(STOP_WORDS, '');
    const prefixes = parseCodePrefixes(text);
    return prefixes.length > 0
      ? this.findCodeMatches(prefixes)
      : this.wordIndex.search(text, MATCH_QUALITY.wordPrefix).items;
  }

  private findCodeMatches(prefixes: string[]): DtcMatch[] {
    const matches = prefixes.flatMap(prefix =>
      filterByCodePrefix(this.definitions, prefix),
    );
    const isUnknownCode =
      matches.length === 0 && prefixes[0].length === DTC_LENGTH;
    return isUnknownCode ? [{code: prefixes[0]}] : matches;
  }
}
