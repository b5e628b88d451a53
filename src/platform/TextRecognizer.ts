import type { RecognizedLine } from '../domain/contact/contact';
import type { Language } from '../domain/language/language';

/** On-device text recognition. Its models ship with the app or the OS, so nothing is downloaded. */
export interface TextRecognizer {
  /**
   * Reads Latin text and the script of `language` from the image at `imagePath`, which is relative
   * to the document directory. Resolves with an empty array when the image has no text.
   */
  recognizeText(imagePath: string, language: Language): Promise<readonly RecognizedLine[]>;
}
