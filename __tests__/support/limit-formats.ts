import {getPidLimitFormat} from '../../models/groups/group-form';

export const ENGLISH_SEPARATORS = {
  decimalSeparator: '.',
  groupingSeparator: ',',
};
export const GERMAN_SEPARATORS = {
  decimalSeparator: ',',
  groupingSeparator: '.',
};

export function buildLimitFormat(pid, units = 'metric') {
  return getPidLimitFormat(pid, units, ENGLISH_SEPARATORS);
}

export function buildRange(min, max, fields = {}) {
  return {min, max, alertBelow: true, alertAbove: true, ...fields};
}
