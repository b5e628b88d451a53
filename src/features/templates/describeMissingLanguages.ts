import type { Language } from '../../domain/language/language';
import type { I18n } from '../../i18n';

export function describeMissingLanguages(languages: readonly Language[], t: I18n['t']): string {
  const languageNames = languages.map((language) => t(`common.languages.${language}`));
  return t('templates.editor.missingLanguages', { languages: languageNames.join(', ') });
}
