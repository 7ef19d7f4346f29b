import flatten from 'lodash-es/flatten';
import {splitSearchWords} from './text-search';
import {
  createMatchTarget,
  getMatchQuality,
  MATCH_QUALITY,
  splitCompactWords,
  type MatchTarget,
} from './word-match';

type FieldValue = string | number | undefined;

export interface SearchField<Item> {
  getValues: (item: Item) => FieldValue[];
  /** Ranks matches of equal quality; higher is better. */
  priority: 0 | 1 | 2 | 3;
  /** Shorter query words skip this field. */
  minWordLength?: number;
}

interface SearchResult<Item> {
  /** Best match first. Equal matches keep the order of the indexed items. */
  items: Item[];
  bestScore: number;
}

/** A distinct field value and the items that have it. */
interface IndexEntry {
  target: MatchTarget;
  priority: number;
  minWordLength: number;
  itemIndexes: number[];
}

interface Match {
  itemIndexes: number[];
  score: number;
}

/** Exceeds every priority, so that match quality always counts first. */
const QUALITY_WEIGHT = 4;
/** Ranks a match of two adjacent words above any match of one. */
const PAIR_BONUS = MATCH_QUALITY.value * QUALITY_WEIGHT;
const NAME_BEFORE_DIGIT = /[a-z]{4}(?=\d)/gi;

function indexField<Item>(
  items: Item[],
  {getValues, priority, minWordLength = 1}: SearchField<Item>,
): IndexEntry[] {
  const entriesByValue = new Map<FieldValue, IndexEntry>();
  items.forEach((item, itemIndex) => {
    getValues(item).forEach(value => {
      const entry = entriesByValue.get(value);
      if (entry) {
        entry.itemIndexes.push(itemIndex);
      } else if (value !== undefined) {
        entriesByValue.set(value, {
          target: createMatchTarget(String(value)),
          priority,
          minWordLength,
          itemIndexes: [itemIndex],
        });
      }
    });
  });
  return [...entriesByValue.values()];
}

/**
 * An inverted index that finds the items that match every word of a query, in any order.
 * A word is compared with distinct field values, not with items, and only with those that have its initial.
 */
export class SearchIndex<Item> {
  private readonly entriesByInitial: Record<string, IndexEntry[]> = {};
  private readonly allItemIndexes: number[];

  constructor(
    private readonly items: Item[],
    fields: SearchField<Item>[],
  ) {
    for (const entry of fields.flatMap(field => indexField(items, field))) {
      for (const initial of entry.target.initials) {
        this.entriesByInitial[initial] ??= [];
        this.entriesByInitial[initial].push(entry);
      }
    }
    this.allItemIndexes = items.map((_, index) => index);
  }

  search(
    query: string,
    minQuality = MATCH_QUALITY.innerPrefix,
  ): SearchResult<Item> {
    const words = splitCompactWords(query);
    const result = this.searchWords(words, minQuality);
    // One typed word may span two fields, as "golf-r" and "golf7" do.
    const parts = splitSearchWords(query.replace(NAME_BEFORE_DIGIT, '$& '));
    return result.items.length === 0 && parts.length > words.length
      ? this.searchWords(parts, MATCH_QUALITY.suffix)
      : result;
  }

  private searchWords(words: string[], minQuality: number): SearchResult<Item> {
    const totalScores = new Uint16Array(this.items.length);
    let itemIndexes = this.allItemIndexes;
    let previousPairMatches: Match[] = [];
    for (const [wordIndex, word] of words.entries()) {
      const pairMatches = this.findPairMatches(word, words[wordIndex + 1]);
      const scores = this.getBestScores([
        ...this.findMatches(word, minQuality),
        ...previousPairMatches,
        ...pairMatches,
      ]);
      itemIndexes = itemIndexes.filter(index => scores[index] > 0);
      if (itemIndexes.length === 0) {
        break;
      }
      itemIndexes.forEach(index => {
        totalScores[index] += scores[index];
      });
      previousPairMatches = pairMatches;
    }
    return this.rankItems(itemIndexes, totalScores);
  }

  private findMatches(word: string, minQuality: number, bonus = 0): Match[] {
    const matches: Match[] = [];
    this.entriesByInitial[word[0]]?.forEach(entry => {
      const quality = getMatchQuality(entry.target, word);
      if (quality >= minQuality && word.length >= entry.minWordLength) {
        const score = quality * QUALITY_WEIGHT + entry.priority + bonus;
        matches.push({itemIndexes: entry.itemIndexes, score});
      }
    });
    return matches;
  }

  /** Matches two adjacent words as one, so that "rs 3" finds the RS3 and "simos 18" prefers Simos 18 to a 1.8. */
  private findPairMatches(word: string, nextWord?: string): Match[] {
    return nextWord
      ? this.findMatches(word + nextWord, MATCH_QUALITY.wordPrefix, PAIR_BONUS)
      : [];
  }

  /** Returns each item's best score among `matches`, or 0 if it has none. */
  private getBestScores(matches: Match[]): Uint8Array {
    const scores = new Uint8Array(this.items.length);
    matches.forEach(({itemIndexes, score}) => {
      itemIndexes.forEach(index => {
        if (score > scores[index]) {
          scores[index] = score;
        }
      });
    });
    return scores;
  }

  /** Scores are small integers, so a bucket sort ranks in linear time. */
  private rankItems(
    itemIndexes: number[],
    scores: Uint16Array,
  ): SearchResult<Item> {
    const itemsByScore: Item[][] = [[]];
    for (const index of itemIndexes) {
      itemsByScore[scores[index]] ??= [];
      itemsByScore[scores[index]].push(this.items[index]);
    }
    return {
      bestScore: itemsByScore.length - 1,
      items: flatten(Object.values(itemsByScore).reverse()),
    };
  }
}
