import type { TermValue } from '../term';
import type { ClassifiedQuantity } from './classifyQuantities';
import { hasContext, type MaskedText } from './maskMentions';

type PriceConditions = Pick<TermValue, 'quantityBreak' | 'taxBasis'>;

/** In masked characters. */
const MAX_CONDITION_DISTANCE = 45;
const CLAUSE_BEFORE_PRICE = /[^,.?MN]*$/;
/** The rest of the price's clause, and the later clauses of its sentence that have no amount. */
const TEXT_AFTER_PRICE = /^[^,.?MN]*(?:,[^,.?MN]*(?=[,.]))*/;

function canBeQuantityBreak(masked: MaskedText, quantity: ClassifiedQuantity): boolean {
  return (
    quantity.dimension === 'pieces' &&
    quantity.max > 1 &&
    quantity.kind === null &&
    quantity.label?.relation !== 'direct' &&
    !hasContext(masked, quantity, 'upperBound')
  );
}

function listBreakCandidates(
  masked: MaskedText,
  price: ClassifiedQuantity,
  previous?: ClassifiedQuantity,
  next?: ClassifiedQuantity,
): ClassifiedQuantity[] {
  const isPreviousNear =
    previous &&
    price.maskIndex - previous.maskIndex <= MAX_CONDITION_DISTANCE &&
    !masked.text.slice(previous.maskIndex, price.maskIndex).includes('.');
  return [
    ...(isPreviousNear ? [previous] : []),
    ...(next && hasContext(masked, price, 'breakFollows') ? [next] : []),
  ].filter((quantity) => canBeQuantityBreak(masked, quantity));
}

/** Returns the first tax phrase around `price` that starts at or after `minIndex`. */
function findTaxPhrase(
  { text, grammar }: MaskedText,
  { maskIndex }: ClassifiedQuantity,
  minIndex: number,
) {
  const before =
    CLAUSE_BEFORE_PRICE.exec(
      text.slice(Math.max(minIndex, maskIndex - MAX_CONDITION_DISTANCE), maskIndex),
    )?.[0] ?? '';
  const after =
    TEXT_AFTER_PRICE.exec(text.slice(maskIndex + 1, maskIndex + MAX_CONDITION_DISTANCE))?.[0] ?? '';
  const phrase = grammar.taxBases.findToken(`${before}M${after}`, 0);
  return (
    phrase && { taxBasis: phrase.value, endIndex: maskIndex - before.length + phrase.endIndex }
  );
}

/** Returns the quantity break and tax basis of each price. A phrase applies to one price only. */
export function findPriceConditions(
  masked: MaskedText,
  quantities: readonly ClassifiedQuantity[],
): Map<ClassifiedQuantity, PriceConditions> {
  const conditions = new Map<ClassifiedQuantity, PriceConditions>();
  let lastBreak: ClassifiedQuantity | undefined;
  let lastTaxEndIndex = 0;
  quantities.forEach((price, index) => {
    if (price.kind !== 'unitPrice' && price.kind !== 'toolingCost' && price.kind !== 'sampleCost')
      return;
    const candidates =
      price.kind === 'unitPrice'
        ? listBreakCandidates(masked, price, quantities[index - 1], quantities[index + 1])
        : [];
    lastBreak = candidates.find((candidate) => candidate !== lastBreak);
    const taxPhrase = findTaxPhrase(masked, price, lastTaxEndIndex);
    lastTaxEndIndex = taxPhrase?.endIndex ?? lastTaxEndIndex;
    conditions.set(price, {
      ...(lastBreak && { quantityBreak: lastBreak.min }),
      ...(taxPhrase && { taxBasis: taxPhrase.taxBasis }),
    });
  });
  return conditions;
}
