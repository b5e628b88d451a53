import { useTranslation } from 'react-i18next';

import type { InterfaceLanguage } from '../domain/language/language';
import { getInterfaceLanguage } from './createI18n';

export function useInterfaceLanguage(): InterfaceLanguage {
  return getInterfaceLanguage(useTranslation().i18n);
}
