// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import type { Locale } from 'expo-localization';
import { createInstance, type i18n } from 'i18next';

import type { Settings } from '@/domain/settings';

import { getMessages, type Messages } from './messages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

type DeviceLocale = Pick<Locale, 'languageCode' | 'regionCode'>;

const DEFAULT_REGION_CODES = { en: 'GB', fr: 'FR' };

/** A tag such as `fr-CA`. The device's region applies only to a language that the device lists. */
export function resolveLocale(
  languageSetting: Settings['language'],
  deviceLocales: readonly DeviceLocale[],
): string {
  const firstSupportedLocale = deviceLocales.find(
    ({ languageCode }) => languageCode === 'fr' || languageCode === 'en',
  );
  const systemLanguage = firstSupportedLocale?.languageCode === 'fr' ? 'fr' : 'en';
  const language = languageSetting === 'system' ? systemLanguage : languageSetting;
  const regionCode = deviceLocales.find(
    ({ languageCode }) => languageCode === language,
  )?.regionCode;
  return `${language}-${regionCode ?? DEFAULT_REGION_CODES[language]}`;
}

export function createI18n(locale: string): i18n {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    fallbackLng: 'en',
    resources: { en: { translation: getMessages('en') }, fr: { translation: getMessages('fr') } },
    initAsync: false,
    // React Native renders text literally. The HTML score sheet escapes its own values.
    interpolation: { escapeValue: false },
  });
  return instance;
}
