export { createI18n, getInterfaceLanguage, type I18n } from './createI18n';
export * from './formatters';
export { useInterfaceLanguage } from './useInterfaceLanguage';
