import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import {formatNumber} from '../models/number-text';
import type {DeviceLocale} from '../services/device/device-services';
import {de} from './resources/de';
import {en} from './resources/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

const RESOURCES = {en: {translation: en}, de: {translation: de}};

/** Returns the most preferred language that the app is translated into. */
export function selectLanguage({languageTags}: DeviceLocale): string {
  return (
    languageTags
      .map(tag => tag.split('-')[0])
      .find(language => language in RESOURCES) ?? 'en'
  );
}

export function initializeTranslation(locale: DeviceLocale): void {
  i18next.use(initReactI18next).init({
    lng: selectLanguage(locale),
    fallbackLng: 'en',
    resources: RESOURCES,
    initAsync: false,
    interpolation: {escapeValue: false},
  });
  // `{{count, integer}}` groups thousands with the phone's separator.
  i18next.services.formatter?.add('integer', value =>
    formatNumber(value, 0, locale),
  );
}
