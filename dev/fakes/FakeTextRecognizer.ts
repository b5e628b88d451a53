import type { RecognizedLine } from '../../src/domain/contact/contact';
import type { Language } from '../../src/domain/language/language';
import type { ImageProcessor } from '../../src/platform/ImageProcessor';
import type { TextRecognizer } from '../../src/platform/TextRecognizer';
import { CARD_LINES, PICTURE_URIS } from './cameraPictures';
import { ControllableFake } from './ControllableFake';

/** Yields the card picture's lines, or no lines for a photo that was saved from another image. */
export class FakeTextRecognizer extends ControllableFake<Error> implements TextRecognizer {
  readonly calls: { imagePath: string; language: Language }[] = [];
  /** When set, the result for every image. */
  lines: readonly RecognizedLine[] | null = null;
  private readonly nonCardPaths = new Set<string>();

  /** Wraps `imageProcessor` to record which stored photos do not come from the card picture. */
  trackImageSources(imageProcessor: ImageProcessor): ImageProcessor {
    return {
      decodeImage: (sourceUri) => imageProcessor.decodeImage(sourceUri),
      resizeImage: (request) => {
        if (request.sourceUri !== PICTURE_URIS.card) this.nonCardPaths.add(request.outputPath);
        return imageProcessor.resizeImage(request);
      },
    };
  }

  async recognizeText(imagePath: string, language: Language): Promise<readonly RecognizedLine[]> {
    this.calls.push({ imagePath, language });
    await this.simulateCall();
    return this.lines ?? (this.nonCardPaths.has(imagePath) ? [] : CARD_LINES);
  }
}
