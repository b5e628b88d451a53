import type { OnDeviceLanguageModule } from '../../../modules/on-device-language';
import type { Language } from '../../domain/language/language';
import type { ModelStatus } from '../../domain/language/modelStatus';
import type { Translator } from '../../platform/Translator';
import { callLanguageModule } from './callLanguageModule';

const TRANSLATION_LANGUAGE_TAGS: Readonly<Record<Language, string>> = {
  zh: 'zh-Hans',
  ja: 'ja',
  en: 'en',
  ko: 'ko',
};

/** A sequence of steps has the first of these statuses that any step has. */
const STEP_STATUS_PRECEDENCE: readonly ModelStatus[] = ['unsupported', 'missing', 'downloading'];

interface TranslationStep {
  readonly sourceTag: string;
  readonly targetTag: string;
  readonly status: ModelStatus;
}

async function getStep(
  nativeModule: OnDeviceLanguageModule,
  from: Language,
  to: Language,
): Promise<TranslationStep> {
  const sourceTag = TRANSLATION_LANGUAGE_TAGS[from];
  const targetTag = TRANSLATION_LANGUAGE_TAGS[to];
  const status = await nativeModule.getTranslationModelStatus(sourceTag, targetTag);
  return { sourceTag, targetTag, status };
}

/** Returns the direct step, or two steps through English when the system lacks the pair. */
async function planSteps(
  nativeModule: OnDeviceLanguageModule,
  from: Language,
  to: Language,
): Promise<TranslationStep[]> {
  const directStep = await getStep(nativeModule, from, to);
  if (directStep.status !== 'unsupported' || from === 'en' || to === 'en') return [directStep];
  return Promise.all([getStep(nativeModule, from, 'en'), getStep(nativeModule, 'en', to)]);
}

export function createTranslator(nativeModule: OnDeviceLanguageModule): Translator {
  return {
    translate: (text, from, to) =>
      callLanguageModule(async () => {
        let result = { text };
        for (const step of await planSteps(nativeModule, from, to)) {
          result = await nativeModule.translate(result.text, step.sourceTag, step.targetTag);
        }
        return result;
      }),

    async getModelStatus(from, to) {
      const steps = await callLanguageModule(() => planSteps(nativeModule, from, to));
      const statuses = steps.map((step) => step.status);
      return STEP_STATUS_PRECEDENCE.find((status) => statuses.includes(status)) ?? 'installed';
    },

    downloadModel: (from, to) =>
      callLanguageModule(async () => {
        for (const step of await planSteps(nativeModule, from, to)) {
          if (step.status === 'installed') continue;
          await nativeModule.downloadTranslationModel(step.sourceTag, step.targetTag);
        }
      }),
  };
}
