import { containsCjk } from '../script';
import type { CardLine } from './cardLine';
import { isTitle } from './classifyText';
import { areAdjacent, measureDistance } from './geometry';
import { LATIN_FUNCTION } from './vocabulary/titles';

/** "International Sales" serves as a title when it is printed beside the name. */
const FUNCTION_TITLE = new RegExp(`^(?:[a-z&]+ ){0,2}${LATIN_FUNCTION}$`, 'i');
/** In multiples of the font size. */
const MAX_TITLE_DISTANCE = 4;

function listTitles(lines: readonly CardLine[], names: readonly CardLine[]): CardLine[] {
  const titles = lines.filter(({ text }) => isTitle(text));
  if (titles.length > 0) return titles;
  return lines.filter(
    (line) => FUNCTION_TITLE.test(line.text) && names.some((name) => areAdjacent(name, line)),
  );
}

/** Returns the title nearest to the name, in Latin script if the card has it in two. */
export function selectTitle(lines: readonly CardLine[], names: readonly CardLine[]): string {
  const titles = listTitles(lines, names);
  const rankedTitles = titles
    .map((line) => {
      const distances = names.map((name) => measureDistance(name, line));
      return { line, distance: names.length > 0 ? Math.min(...distances) : 0 };
    })
    .sort((first, second) => first.distance - second.distance);
  const best =
    rankedTitles.find(
      ({ line, distance }) => !containsCjk(line.text) && distance <= MAX_TITLE_DISTANCE,
    ) ?? rankedTitles[0];
  if (!best) return '';
  return titles
    .filter(({ box }) => box === best.line.box)
    .map(({ text }) => text)
    .filter((text) => containsCjk(text) === containsCjk(best.line.text))
    .join(' / ');
}
