import type { Language } from '../../src/domain/language/language';
import type { SpeechSynthesizer } from '../../src/platform/SpeechSynthesizer';
import { ControllableFake } from './ControllableFake';

export class FakeSpeechSynthesizer extends ControllableFake<Error> implements SpeechSynthesizer {
  readonly utterances: { text: string; language: Language }[] = [];
  private endUtterance: (() => void) | undefined;

  speakText(text: string, language: Language): Promise<void> {
    this.stopSpeaking();
    this.utterances.push({ text, language });
    return new Promise((resolve, reject) => {
      this.endUtterance = resolve;
      this.simulateCall().then(resolve, reject);
    });
  }

  stopSpeaking(): void {
    this.endUtterance?.();
  }
}
