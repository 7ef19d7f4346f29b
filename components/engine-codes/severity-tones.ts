import type {Severity} from '../../models/engine-codes/dtc-guide';
import type {Tone} from '../common/tones';

export const SEVERITY_TONES: Record<Severity, Tone> = {
  low: 'success',
  moderate: 'warning',
  high: 'danger',
  critical: 'danger',
};
