import { splitPrintableLines } from './plainText';
import { getImagePath, type ReportBlock, type ReportDocument } from './reportDocument';
import { toTableBlock } from './tableLayout';

const INLINE_SYNTAX = /[\\`*_[\]<>|~#]|&(?=\w+;)/g;
const BLOCK_MARKER = /^[-+=:]/;
const ORDERED_LIST_MARKER = /^(\d+)([.)])(?=\s|$)/;
const HARD_LINE_BREAK = '  \n';

/** For text that cannot start a block, such as a heading's. Joins its lines. */
function escapeInlineText(text: string): string {
  return splitPrintableLines(text).join(' ').replace(INLINE_SYNTAX, '\\$&');
}

function escapeLine(line: string): string {
  return escapeInlineText(line)
    .replace(BLOCK_MARKER, '\\$&')
    .replace(ORDERED_LIST_MARKER, '$1\\$2');
}

function escapeText(text: string, lineSeparator = HARD_LINE_BREAK): string {
  return splitPrintableLines(text).map(escapeLine).join(lineSeparator);
}

function escapeListItem(text: string): string {
  return escapeText(text, `${HARD_LINE_BREAK}  `);
}

function renderTableRow(cells: readonly string[]): string {
  return `| ${cells.map((cell) => escapeText(cell, '<br>')).join(' | ')} |`;
}

function renderBlockLines(block: ReportBlock): string[] {
  switch (block.type) {
    case 'heading':
      return [`${'#'.repeat(block.level)} ${escapeInlineText(block.text)}`];
    case 'paragraph':
      return [escapeText(block.text)];
    case 'caption':
      return [`> ${escapeText(block.text, `${HARD_LINE_BREAK}> `)}`];
    case 'list':
      return block.items.map((item) => `- ${escapeListItem(item)}`);
    case 'checklist':
      return block.items.map(
        (item) => `- [${item.isDone ? 'x' : ' '}] ${escapeListItem(item.text)}`,
      );
    case 'facts':
      return block.items.map(
        ({ label, value }) => `- **${escapeInlineText(label)}:** ${escapeListItem(value)}`,
      );
    case 'figures':
      return renderBlockLines(toTableBlock(block));
    case 'pageBreak':
      return ['---'];
    case 'table':
      return [
        renderTableRow(block.header),
        `|${' --- |'.repeat(block.header.length)}`,
        ...block.rows.map(renderTableRow),
      ];
    case 'images':
      return block.images.map(
        (image) => `![${escapeInlineText(image.caption)}](${getImagePath(image.photo)})`,
      );
  }
}

export function renderBlockMarkdown(block: ReportBlock): string {
  return renderBlockLines(block).join('\n');
}

/** Renders GitHub Flavored Markdown in which no text of the document is read as markup. */
export function renderMarkdown(document: ReportDocument): string {
  return `${document.blocks.map(renderBlockMarkdown).join('\n\n')}\n`;
}
