type DtcCategory = 'powertrain' | 'chassis' | 'body' | 'network';

/** In the order in which a search without a letter lists its matches. */
const CATEGORIES_BY_LETTER: Record<string, DtcCategory> = {
  P: 'powertrain',
  U: 'network',
  C: 'chassis',
  B: 'body',
};

export const DTC_LENGTH = 5;
/** OBD-II encodes the first digit in two bits. */
const MAX_FIRST_DIGIT = 3;

const MANUFACTURER_SPECIFIC_CODE = /^(P1|P3[0-3]|[BCU][12])/;
const COMPLETE_CODES = /\b[PUCB][0-3][0-9A-F]{3}/g;
/** An optional letter and up to four hexadecimal digits, in which O stands for a mistyped zero. */
const PARTIAL_CODE = /^(?=.*\d)([PUCB]|(?=\d))([\dO][\dA-FO]{0,3})$/;

export function getDtcCategory(code: string): DtcCategory {
  return CATEGORIES_BY_LETTER[code[0]];
}

/** Returns who defines the meaning of `code`: the standard or each manufacturer. */
export function getDtcScope(code: string): 'generic' | 'manufacturer' {
  return MANUFACTURER_SPECIFIC_CODE.test(code) ? 'manufacturer' : 'generic';
}

/** Older vehicles use the generic body and chassis ranges with other meanings. */
export function hasConflictingMeanings(code: string): boolean {
  return ['body', 'chassis'].includes(getDtcCategory(code));
}

/** Returns the complete codes in `text`, which may be pasted from another tool. */
export function extractCodes(text: string): string[] {
  return [...new Set(text.toUpperCase().match(COMPLETE_CODES))];
}

/** Returns the codes or prefixes that a loosely typed code can mean, most likely first. Words give none. */
export function parseCodePrefixes(query: string): string[] {
  const text = query.toUpperCase().replace(/[\s-]/g, '');
  if (text in CATEGORIES_BY_LETTER) {
    return [text];
  }
  const match = PARTIAL_CODE.exec(text);
  if (!match) {
    return [];
  }
  const [, typedLetter, digits] = match;
  const letters = typedLetter
    ? [typedLetter]
    : Object.keys(CATEGORIES_BY_LETTER);
  const mayOmitLeadingZeros = /^[1-9].{1,2}$/.test(digits);
  const numbers = mayOmitLeadingZeros
    ? [digits.padStart(DTC_LENGTH - 1, '0'), digits]
    : [digits];
  return numbers
    .map(number => number.replace(/O/g, '0'))
    .filter(number => Number(number[0]) <= MAX_FIRST_DIGIT)
    .flatMap(number => letters.map(letter => letter + number));
}
