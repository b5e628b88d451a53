import type { CardLine } from './cardLine';

type Box = CardLine['box'];

/** Negative if the boxes overlap on the x axis. */
function measureHorizontalGap(first: Box, second: Box): number {
  return Math.max(first.x, second.x) - Math.min(first.x + first.width, second.x + second.width);
}

/** Negative if the boxes overlap on the y axis. */
function measureVerticalGap(first: Box, second: Box): number {
  return Math.max(first.y, second.y) - Math.min(first.y + first.height, second.y + second.height);
}

/** Returns the gap between two lines in multiples of the larger font size. */
export function measureDistance(first: CardLine, second: CardLine): number {
  const gap = Math.hypot(
    Math.max(0, measureHorizontalGap(first.box, second.box)),
    Math.max(0, measureVerticalGap(first.box, second.box)),
  );
  return gap / Math.max(first.fontSize, second.fontSize);
}

export function areAdjacent(first: CardLine, second: CardLine): boolean {
  return measureDistance(first, second) <= 1.6;
}

export function isRightOf({ box }: CardLine, { box: origin }: CardLine): boolean {
  const minOverlap = Math.min(box.height, origin.height) / 2;
  return box.x > origin.x && -measureVerticalGap(box, origin) > minOverlap;
}

export function isBelow({ box }: CardLine, { box: origin }: CardLine): boolean {
  return box.y > origin.y + origin.height / 2 && measureHorizontalGap(box, origin) < 0;
}

export function haveSimilarFontSize(first: CardLine, second: CardLine): boolean {
  const fontSizes = [first.fontSize, second.fontSize];
  return Math.max(...fontSizes) <= 1.2 * Math.min(...fontSizes);
}

export function findNearestLine(
  origin: CardLine,
  lines: readonly CardLine[],
): CardLine | undefined {
  return [...lines].sort(
    (first, second) => measureDistance(origin, first) - measureDistance(origin, second),
  )[0];
}

export function uniteBoxes(first: Box, second: Box): Box {
  return {
    x: Math.min(first.x, second.x),
    y: Math.min(first.y, second.y),
    width: first.width + second.width + measureHorizontalGap(first, second),
    height: first.height + second.height + measureVerticalGap(first, second),
  };
}

/** Returns the lower-tercile font size, which is that of the address and phone lines. */
export function estimateBodyFontSize(lines: readonly CardLine[]): number {
  const fontSizes = lines.map(({ fontSize }) => fontSize).sort((first, second) => first - second);
  return fontSizes[Math.floor((fontSizes.length - 1) / 3)] ?? 1;
}
