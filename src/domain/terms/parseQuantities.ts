import type { Language } from '../language/language';
import { resolveUnit } from './grammar/currencies';
import { normalizeSpeech } from './grammar/normalizeSpeech';
import type { Span } from './grammar/patterns';
import { scanQuantities } from './grammar/scanQuantities';

export interface Quantity extends Span {
  readonly kind: 'money' | 'duration' | 'percent' | 'count';
  /** Equal for a single value. */
  readonly min: number;
  readonly max: number;
  /** An ISO 4217 code, a duration unit, `percent`, or a bulk unit such as `carton`; else null. */
  readonly unit: string | null;
}

/** Reads the amounts in `text`: digits, number words, mixed and colloquial forms, and ranges. */
export function parseQuantities(text: string, language: Language): Quantity[] {
  return scanQuantities(normalizeSpeech(text, language), language).map(
    ({ dimension, unit, ...quantity }) => ({
      kind:
        dimension === 'money' || dimension === 'duration' || dimension === 'percent'
          ? dimension
          : 'count',
      unit: resolveUnit(unit),
      ...quantity,
    }),
  );
}
