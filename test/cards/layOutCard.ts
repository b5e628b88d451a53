import type { RecognizedLine } from '../../src/domain/contact/contact';
import { containsCjk } from '../../src/domain/contact/script';

const LINE_SYNTAX = /^(?:\[(\d+)(?: (\d+),(\d+))?( vertical)?\] )?(.*)$/;

/**
 * Builds recognized lines from one row of text each. A row may start with `[fontSize]`,
 * `[fontSize x,y]` or `[fontSize x,y vertical]`; without a position it follows the previous row.
 */
export function layOutCard(description: string): RecognizedLine[] {
  let x = 50;
  let nextY = 40;
  return description
    .trim()
    .split('\n')
    .map((row) => {
      const [, size = 20, left = x, top = nextY, vertical, text] = LINE_SYNTAX.exec(row.trim());
      const fontSize = Number(size);
      const y = Number(top);
      const emCount = [...text].reduce((sum, letter) => sum + (containsCjk(letter) ? 1 : 0.5), 0);
      const length = emCount * fontSize;
      const [width, height] = vertical ? [fontSize, length] : [length, fontSize];
      x = Number(left);
      nextY = y + height + 14;
      return { text, box: { x, y, width, height } };
    });
}
