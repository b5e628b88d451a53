export { createI18n, getInterfaceLanguage, type I18n } from './createI18n';
export { formatDeletedContents } from './formatDeletedContents';
export * from './formatters';
export { formatTerm, formatTermConditions, formatTermValue } from './formatTerm';
export { getCompanyName } from './getCompanyName';
export { useInterfaceLanguage } from './useInterfaceLanguage';
