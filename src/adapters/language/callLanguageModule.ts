import { z } from 'zod';

import { LANGUAGE_ERROR_CODES, LanguageError } from '../../domain/language/LanguageError';

const codedErrorSchema = z.object({ code: z.enum(LANGUAGE_ERROR_CODES) });

/** Runs `operation`, rejecting only with a LanguageError. An unknown error code becomes `failed`. */
export async function callLanguageModule<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof LanguageError) throw error;
    const code = codedErrorSchema.safeParse(error).data?.code ?? 'failed';
    throw new LanguageError(code, `The native module rejected with code ${code}`, { cause: error });
  }
}
