import {
  getLocales,
  getNumberFormatSettings,
  uses24HourClock,
} from 'react-native-localize';
import type {DeviceLocale} from './device-services';

export function readLocale(): DeviceLocale {
  return {
    ...getNumberFormatSettings(),
    languageTags: getLocales().map(locale => locale.languageTag),
    uses24HourClock: uses24HourClock(),
  };
}
