import { observeSettings } from '../../database/settings';
import type { Language } from '../../domain/language/language';
import { getConversationModels, type LanguageModel } from '../../domain/language/languageModel';
import type { Show } from '../../domain/show/show';
import { useQuery } from '../../hooks';
import { useInterfaceLanguage } from '../../i18n';

/** Returns the counterpart language of `show`, or undefined while the default is loading. */
export function useShowLanguage(show: Show): Language | undefined {
  const settings = useQuery(observeSettings);
  return show.counterpartLanguage ?? settings?.defaultCounterpartLanguage;
}

/** Returns the models that visits and the interpreter need at `show`; empty while loading. */
export function useShowModels(show: Show): LanguageModel[] {
  const counterpartLanguage = useShowLanguage(show);
  const userLanguage = useInterfaceLanguage();
  return counterpartLanguage ? getConversationModels(counterpartLanguage, userLanguage) : [];
}
