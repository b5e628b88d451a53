import type { Language } from '../../src/domain/language/language';
import type { Translator } from '../../src/platform/Translator';
import { FakeLanguageEngine } from './FakeLanguageEngine';
import { SUPPLIER_ANSWERS } from './supplierAnswers';

/** Translates SUPPLIER_ANSWERS by lookup. Any other text is returned as `[to] text`. */
export class FakeTranslator extends FakeLanguageEngine implements Translator {
  readonly calls: { text: string; from: Language; to: Language }[] = [];
  private readonly queuedTranslations: string[] = [];

  enqueueTranslation(text: string): void {
    this.queuedTranslations.push(text);
  }

  async translate(text: string, from: Language, to: Language): Promise<{ text: string }> {
    this.calls.push({ text, from, to });
    await this.assertModelsInstalled(from, to);
    await this.simulateCall();
    const answer = Object.values(SUPPLIER_ANSWERS).find((candidate) => candidate[from] === text);
    return { text: this.queuedTranslations.shift() ?? answer?.[to] ?? `[${to}] ${text}` };
  }
}
