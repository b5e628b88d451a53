/** Many texts in one string, so that one native `indexOf` call skips every text without a match. */
export interface TextColumn {
  readonly joinedText: string;
  /** For each text, the offset in `joinedText` after its separator. */
  readonly endOffsets: readonly number[];
}

/** Never occurs in a normalized term, so that a match cannot span two texts. */
const TEXT_SEPARATOR = '\n';

export function buildTextColumn(texts: readonly string[]): TextColumn {
  let offset = 0;
  return {
    joinedText: texts.join(TEXT_SEPARATOR),
    endOffsets: texts.map((text) => (offset += text.length + TEXT_SEPARATOR.length)),
  };
}

/** Returns the items whose text contains `substring`. `items` is in the order of the column. */
export function filterBySubstring<Item>(
  items: readonly Item[],
  { joinedText, endOffsets }: TextColumn,
  substring: string,
): Item[] {
  const matches: Item[] = [];
  let matchOffset = joinedText.indexOf(substring);
  for (let index = 0; matchOffset !== -1 && index < items.length; index++) {
    while ((endOffsets[index] ?? Infinity) <= matchOffset) index++;
    const item = items[index];
    if (item !== undefined) matches.push(item);
    matchOffset = joinedText.indexOf(substring, endOffsets[index]);
  }
  return matches;
}
