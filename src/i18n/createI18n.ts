import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import { type InterfaceLanguage, selectInterfaceLanguage } from '../domain/language/language';
import { en } from './en';
import { ko } from './ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type { I18n };

export function createI18n(language: InterfaceLanguage): I18n {
  const i18n = createInstance();
  // With inline resources and `initAsync: false`, init completes before it returns.
  void i18n.init({
    lng: language,
    resources: { en: { translation: en }, ko: { translation: ko } },
    initAsync: false,
    // React Native renders text literally, and each report format escapes its own output.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

export function getInterfaceLanguage(i18n: I18n): InterfaceLanguage {
  return selectInterfaceLanguage([i18n.language]);
}
