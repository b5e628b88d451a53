/**
 * - `modelMissing`: the model is available for download but not installed.
 * - `denied`: the user refused speech recognition.
 * - `unsupported`: this device has no on-device engine for the language.
 * - `cancelled`: the caller aborted the request.
 * - `failed`: any other failure.
 */
export const LANGUAGE_ERROR_CODES = [
  'modelMissing',
  'denied',
  'unsupported',
  'cancelled',
  'failed',
] as const;
export type LanguageErrorCode = (typeof LANGUAGE_ERROR_CODES)[number];

/** The only error type with which a Transcriber or Translator rejects. */
export class LanguageError extends Error {
  constructor(
    readonly code: LanguageErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'LanguageError';
  }
}
