export const ENGLISH_SEPARATORS = {
  decimalSeparator: '.',
  groupingSeparator: ',',
};
export const GERMAN_SEPARATORS = {
  decimalSeparator: ',',
  groupingSeparator: '.',
};
