import {Vibration} from 'react-native';
import type {Haptics} from './device-services';

/** Android only; the duration is fixed on iOS. */
const VIBRATION_DURATION_MS = 80;

export const haptics: Haptics = {
  vibrate: () => Vibration.vibrate(VIBRATION_DURATION_MS),
};
