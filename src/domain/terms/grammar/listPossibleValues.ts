import type { QuantityGrammar } from './quantityGrammar';
import { readNumber } from './readNumber';

/** The infix of 一百多万, "over a million". */
const APPROXIMATION_INFIX = /[多余来](?=[万亿])|여(?= ?[만억])/g;
/** A Chinese discount states the fraction that is paid: 八五折 is 15% off. */
const DISCOUNT_DIGITS = /[0-9一二三四五六七八九]{1,2}(?=折)/g;

function listDiscountPercentages(text: string, grammar: QuantityGrammar): number[] {
  return (text.match(DISCOUNT_DIGITS) ?? []).map((digits) => {
    const [tens = 0, ones = 0] = [...digits].map((digit) => readNumber(digit, 0, grammar)?.min);
    return 100 - tens * 10 - ones;
  });
}

/**
 * Returns every value that the numerals in `text` can denote, including those that scanQuantities
 * rejects: dates, identifiers, vague amounts, and "three fifty" as both 3.50 and 350.
 */
export function listPossibleValues(text: string, grammar: QuantityGrammar): number[] {
  const exactText = text.replace(APPROXIMATION_INFIX, '');
  const values = listDiscountPercentages(exactText, grammar);
  let numeral = grammar.numerals.findToken(exactText, 0);
  while (numeral) {
    const number = readNumber(exactText, numeral.startIndex, grammar);
    if (number) {
      values.push(number.min, number.max);
      const next = readNumber(exactText, number.endIndex, grammar);
      if (next) values.push(number.min * 100 + next.min, (number.min * 100 + next.min) / 100);
    }
    numeral = grammar.numerals.findToken(exactText, (number ?? numeral).endIndex);
  }
  return values;
}
