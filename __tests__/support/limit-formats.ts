import {getPidLimitFormat} from '../../models/groups/group-form';
import {ENGLISH_SEPARATORS} from './number-separators';

export function buildLimitFormat(pid, units = 'metric') {
  return getPidLimitFormat(pid, units, ENGLISH_SEPARATORS);
}

export function buildRange(min, max, fields = {}) {
  return {min, max, alertBelow: true, alertAbove: true, ...fields};
}
