import { z } from 'zod';

import type { OnDeviceLanguageModule } from '../../../modules/on-device-language';
import { LANGUAGE_ERROR_CODES, LanguageError } from '../../domain/language/LanguageError';

const codedErrorSchema = z.object({ code: z.enum(LANGUAGE_ERROR_CODES) });

/** Runs `operation`, rejecting only with a LanguageError: `unsupported` when `languageModule` is null. */
export async function callLanguageModule<Result>(
  languageModule: OnDeviceLanguageModule | null,
  operation: (languageModule: OnDeviceLanguageModule) => Promise<Result>,
): Promise<Result> {
  if (!languageModule) {
    throw new LanguageError('unsupported', 'OnDeviceLanguage is not available on this platform');
  }
  try {
    return await operation(languageModule);
  } catch (error) {
    const code = codedErrorSchema.safeParse(error).data?.code ?? 'failed';
    throw new LanguageError(code, `OnDeviceLanguage rejected with code ${code}`, { cause: error });
  }
}
