import type { TermKind } from '../term';
import { assignLabels, type LabeledQuantity } from './assignLabels';
import { convertToDays } from './durations';
import { inferKind } from './inferKind';
import { hasContext, type MaskedQuantity, type MaskedText } from './maskMentions';

export interface ClassifiedQuantity extends LabeledQuantity {
  /** Null when the quantity is not a term. */
  readonly kind: TermKind | null;
}

const MAX_REPLACEMENT_DISTANCE = 60;
const MAX_LEAD_TIME_DAYS = 540;
const MAX_WARRANTY_DAYS = 30 * 360;

/** Treats the bare number in "for 1,000 the price is $3" as a number of pieces. */
function resolveDimension(masked: MaskedText, quantity: MaskedQuantity): MaskedQuantity {
  const isOrderQuantity =
    quantity.dimension === 'number' &&
    Number.isInteger(quantity.min) &&
    hasContext(masked, quantity, 'orderCondition') &&
    !hasContext(masked, quantity, 'perUnit');
  return isOrderQuantity ? { ...quantity, dimension: 'pieces' } : quantity;
}

/** Returns whether `quantity` corrects `previous`, or follows its denial: "not 500 but 300". */
function isReplacement(
  masked: MaskedText,
  quantity: ClassifiedQuantity,
  previous: ClassifiedQuantity,
): boolean {
  const hasOtherTopic = quantity.label?.relation === 'direct' && quantity.kind !== previous.kind;
  const isComparable =
    quantity.dimension === 'number'
      ? quantity.startsPhrase && quantity.endsPhrase
      : quantity.dimension === previous.dimension || previous.dimension === 'number';
  if (
    hasOtherTopic ||
    !isComparable ||
    quantity.maskIndex - previous.maskIndex > MAX_REPLACEMENT_DISTANCE
  )
    return false;
  if (!previous.isAsserted && quantity.dimension === previous.dimension) return quantity.endsPhrase;
  if (quantity.isAsserted) return hasContext(masked, quantity, 'correction');
  // Denying a value retracts its earlier mention.
  return quantity.min === previous.min && hasContext(masked, quantity, 'unasserted');
}

/** A corrected duration or percentage keeps its unit. A currency is never assumed. */
function inheritKind(
  quantity: ClassifiedQuantity,
  previous: ClassifiedQuantity,
): ClassifiedQuantity {
  const inheritsUnit = quantity.dimension === 'number' && previous.dimension !== 'money';
  const { dimension, unit } = inheritsUnit ? previous : quantity;
  return { ...quantity, dimension, unit, kind: previous.kind ?? quantity.kind };
}

function isPlausible({ kind, dimension, min, max, unit }: ClassifiedQuantity): boolean {
  switch (kind) {
    case 'leadTime':
      return dimension === 'duration' && convertToDays(max, unit) <= MAX_LEAD_TIME_DAYS;
    case 'warranty':
      return dimension === 'duration' && convertToDays(max, unit) <= MAX_WARRANTY_DAYS;
    case 'deposit':
      return dimension === 'money' || (max <= 100 && (dimension === 'percent' || min >= 10));
    case 'moq':
      return unit === null ? Number.isInteger(min) : dimension === 'pieces';
    default:
      return dimension === 'money' || dimension === 'number';
  }
}

/** Returns the quantities of `masked` in order, each with the kind of term that it states. */
export function classifyQuantities(
  masked: MaskedText,
  questionTermKinds: readonly TermKind[],
): ClassifiedQuantity[] {
  const candidates = masked.quantities
    .filter((quantity) => !hasContext(masked, quantity, 'unrelated'))
    .map((quantity) => resolveDimension(masked, quantity));
  const quantities: ClassifiedQuantity[] = [];
  for (const labeled of assignLabels(masked, candidates)) {
    const quantity = { ...labeled, kind: inferKind(masked, labeled, questionTermKinds) };
    const previous = quantities.at(-1);
    if (previous && isReplacement(masked, quantity, previous))
      quantities[quantities.length - 1] = inheritKind(quantity, previous);
    else quantities.push(quantity);
  }
  return quantities.map((quantity) =>
    quantity.isAsserted && isPlausible(quantity) ? quantity : { ...quantity, kind: null },
  );
}
