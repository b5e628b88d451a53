import type { TextRecognitionModule } from '../../modules/text-recognition';
import type { Language } from '../domain/language/language';
import type { FileSystem } from '../platform/FileSystem';
import type { TextRecognizer } from '../platform/TextRecognizer';

const RECOGNITION_LANGUAGE_TAGS: Readonly<Record<Language, string>> = {
  zh: 'zh-Hans',
  ja: 'ja-JP',
  ko: 'ko-KR',
  en: 'en-US',
};

export function createTextRecognizer(
  nativeModule: TextRecognitionModule,
  fileSystem: Pick<FileSystem, 'getUri'>,
): TextRecognizer {
  return {
    recognizeText: (imagePath, language) =>
      nativeModule.recognizeText(fileSystem.getUri(imagePath), RECOGNITION_LANGUAGE_TAGS[language]),
  };
}
