import { defer, firstValueFrom, timeout } from 'rxjs';

import type { Language } from '../domain/language/language';
import { LanguageError } from '../domain/language/LanguageError';
import { MS_PER_SECOND } from '../domain/time/time';
import type { Services } from './Services';

const TRANSLATION_TIMEOUT_MS = 10 * MS_PER_SECOND;

export type TranslationFailure = 'modelMissing' | 'offline' | 'unsupported' | 'failed';

export function isDownloadRequired(failure: TranslationFailure | null): boolean {
  return failure === 'modelMissing' || failure === 'offline';
}

interface TranslationRequest {
  readonly text: string;
  readonly sourceLanguage: Language;
  readonly targetLanguages: readonly Language[];
  readonly shouldDownloadModels?: boolean;
}

function classifyError(error: unknown): TranslationFailure {
  const code = error instanceof LanguageError ? error.code : null;
  return code === 'modelMissing' || code === 'unsupported' ? code : 'failed';
}

/** Translates into each language independently. `failure` is that of the first failed language. */
export async function translateText(
  {
    platform: { translator, logger },
    languageModels,
  }: Pick<Services, 'platform' | 'languageModels'>,
  { text, sourceLanguage, targetLanguages, shouldDownloadModels }: TranslationRequest,
) {
  const translations: Partial<Record<Language, string>> = {};
  const models = targetLanguages.map(
    (to) => ({ kind: 'translation', from: sourceLanguage, to }) as const,
  );
  const outcome = shouldDownloadModels ? await languageModels.downloadModels(models) : null;
  let failure: TranslationFailure | null = outcome === 'offline' ? outcome : null;

  for (const language of targetLanguages) {
    try {
      const request = defer(() => translator.translate(text, sourceLanguage, language));
      const result = await firstValueFrom(request.pipe(timeout(TRANSLATION_TIMEOUT_MS)));
      translations[language] = result.text;
    } catch (error) {
      const errorCode = classifyError(error);
      failure ??= errorCode;
      if (errorCode === 'failed') {
        logger.logError(`Failed to translate text from ${sourceLanguage} to ${language}`, error);
      }
    }
  }
  return { translations, failure };
}
