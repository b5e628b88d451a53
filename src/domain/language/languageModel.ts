import type { Language } from './language';
import type { ModelStatus } from './modelStatus';

export type LanguageModel =
  | { readonly kind: 'speech'; readonly language: Language }
  | { readonly kind: 'translation'; readonly from: Language; readonly to: Language };

/** A status on which the user can act, or must wait, takes precedence over `unsupported`. */
const STATUS_PRECEDENCE = ['downloading', 'missing', 'unsupported'] as const;

export function getModelKey(model: LanguageModel): string {
  return model.kind === 'speech' ? model.language : `${model.from}-${model.to}`;
}

/** Returns the models that transcribe speech in `from` and translate it into `to`. */
export function getDirectionModels(from: Language, to: Language): LanguageModel[] {
  const speechModel = { kind: 'speech', language: from } as const;
  return from === to ? [speechModel] : [speechModel, { kind: 'translation', from, to }];
}

/** Returns the models of both directions between two languages. */
export function getConversationModels(first: Language, second: Language): LanguageModel[] {
  const models = getDirectionModels(first, second);
  return first === second ? models : [...models, ...getDirectionModels(second, first)];
}

export function combineModelStatuses(statuses: readonly ModelStatus[]): ModelStatus {
  return STATUS_PRECEDENCE.find((status) => statuses.includes(status)) ?? 'installed';
}
