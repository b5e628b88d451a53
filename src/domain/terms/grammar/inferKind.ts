import type { TermKind } from '../term';
import type { LabeledQuantity } from './assignLabels';
import { hasContext, type MaskedText } from './maskMentions';
import type { Dimension } from './quantityVocabulary';
import { getTopicKind } from './topics';

/** The kinds that a quantity can have when it answers a question with no keyword. */
const ANSWER_KINDS: Readonly<Record<Dimension, readonly TermKind[]>> = {
  money: ['unitPrice', 'toolingCost', 'sampleCost'],
  duration: ['leadTime', 'warranty'],
  percent: ['deposit'],
  pieces: ['moq'],
  number: ['unitPrice', 'moq', 'toolingCost', 'sampleCost'],
  measure: [],
};

function findAnswerKind(
  { dimension, unit, endsPhrase }: LabeledQuantity,
  questionTermKinds: readonly TermKind[],
): TermKind | null {
  if (!endsPhrase && dimension !== 'money') return null;
  const [kind = null, ...otherKinds] = ANSWER_KINDS[dimension].filter(
    (candidate) =>
      questionTermKinds.includes(candidate) && !(candidate === 'leadTime' && unit === 'year'),
  );
  return otherKinds.length === 0 ? kind : null;
}

/** Returns whether a keyword that already has a value also describes `quantity`. */
function canInheritKind(masked: MaskedText, quantity: LabeledQuantity, kind: TermKind): boolean {
  const isVariant = hasContext(masked, quantity, 'variant');
  switch (kind) {
    case 'unitPrice':
      return (
        quantity.dimension === 'money' ||
        isVariant ||
        !Number.isInteger(quantity.min) ||
        hasContext(masked, quantity, 'priceHint')
      );
    case 'warranty':
      return quantity.endsPhrase && (quantity.unit === 'month' || quantity.unit === 'year');
    case 'deposit':
      return false;
    default:
      return quantity.endsPhrase && isVariant;
  }
}

function inferUnlabeledKind(masked: MaskedText, quantity: LabeledQuantity): TermKind | null {
  if (quantity.dimension === 'money' && hasContext(masked, quantity, 'priceHint'))
    return hasContext(masked, quantity, 'lotPrice') ? null : 'unitPrice';
  const canBeLeadTime = quantity.dimension === 'duration' && quantity.unit !== 'year';
  return canBeLeadTime && hasContext(masked, quantity, 'leadTimeHint') ? 'leadTime' : null;
}

/**
 * Returns the kind of term that `quantity` states, or null. The evidence, strongest first, is a
 * keyword in its clause, "each", an earlier keyword, the question, and the wording around it.
 */
export function inferKind(
  masked: MaskedText,
  quantity: LabeledQuantity,
  questionTermKinds: readonly TermKind[],
): TermKind | null {
  const { dimension, label, startsPhrase, endsPhrase } = quantity;
  const isPerUnit =
    (dimension === 'money' || dimension === 'number') && hasContext(masked, quantity, 'perUnit');
  if (dimension === 'number' && !(endsPhrase && (startsPhrase || isPerUnit))) return null;

  const labelKind = (label && getTopicKind(label.topic, dimension)) ?? null;
  if (label?.relation === 'direct') return labelKind;
  if (dimension === 'pieces' && hasContext(masked, quantity, 'orderCondition')) return null;

  const answerKind = findAnswerKind(quantity, questionTermKinds);
  if (isPerUnit) {
    if (label?.relation === 'distant' && labelKind === 'sampleCost') return labelKind;
    return !label && answerKind && answerKind !== 'moq' ? answerKind : 'unitPrice';
  }
  // An MOQ or a warranty excludes only the amount of money in its own clause.
  if (!label || (dimension === 'money' && ['moq', 'warranty', 'deposit'].includes(label.topic)))
    return answerKind ?? inferUnlabeledKind(masked, quantity);
  if (label.relation === 'distant') return endsPhrase || dimension === 'money' ? labelKind : null;
  return labelKind && canInheritKind(masked, quantity, labelKind)
    ? labelKind
    : inferUnlabeledKind(masked, quantity);
}
