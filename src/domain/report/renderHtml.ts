import { Marked } from 'marked';

import type { Language } from '../language/language';
import { renderBlockMarkdown } from './renderMarkdown';
import type { BlockOfType, ReportBlock, ReportDocument } from './reportDocument';
import { REPORT_STYLES } from './reportStyles';
import { splitScriptRuns } from './scriptRuns';
import { calculateColumnFractions, paginateTable, toTableBlock } from './tableLayout';

const TEXT_NODE = />[^<]+/g;
const LANGUAGE_TAGS = { zh: 'zh-Hans', ja: 'ja' };

function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Data URIs are substituted after parsing, so the Markdown parser never scans image data. */
function createParser(dataUrisByImagePath: ReadonlyMap<string, string>): Marked {
  return new Marked({
    // An autolinked address would display the backslashes that escape it.
    tokenizer: { url: () => undefined },
    renderer: {
      checkbox: ({ checked }) => `<span class="checkbox${checked ? ' checked' : ''}"></span>`,
      image({ href, text }) {
        const caption = escapeHtml(text);
        return `<span class="photo"><img src="${dataUrisByImagePath.get(href)}" alt="${caption}">${caption}</span>`;
      },
    },
  });
}

function tagHanRuns(html: string, declaredLanguage: Language | undefined): string {
  return html.replace(TEXT_NODE, (textNode) =>
    splitScriptRuns(textNode, declaredLanguage)
      .map(({ text, language }) =>
        language ? `<span lang="${LANGUAGE_TAGS[language]}">${text}</span>` : text,
      )
      .join(''),
  );
}

function convertBlock(block: ReportBlock, parser: Marked): string {
  return parser.parse(renderBlockMarkdown(block), { async: false });
}

function convertTable(table: BlockOfType<'table'>, parser: Marked): string {
  const columns = calculateColumnFractions(table)
    .map((fraction) => `<col style="width: ${(fraction * 100).toFixed(1)}%">`)
    .join('');
  return convertBlock(table, parser).replace('<table>', `<table><colgroup>${columns}</colgroup>`);
}

/** Returns one HTML fragment, or one for each page of a long table. */
function convertToFragments(block: ReportBlock, parser: Marked): string[] {
  const isTabular = block.type === 'table' || block.type === 'facts' || block.type === 'figures';
  const fragments = isTabular
    ? paginateTable(toTableBlock(block)).map((table) => convertTable(table, parser))
    : [convertBlock(block, parser)];
  return fragments
    .map((html) => (block.type === 'images' ? html : tagHanRuns(html, block.language)))
    .map((html) => `<div class="${block.type}">${html}</div>`);
}

/** Puts each fragment in a section whose header holds the headings and captions that introduce it. */
function renderSections(blocks: readonly ReportBlock[], parser: Marked): string {
  const sections: string[] = [];
  let headerHtml = '';
  let headingLevel = 0;

  function appendSection(bodyHtml: string) {
    sections.push(
      `<section>${headerHtml && `<header>${headerHtml}</header>`}${bodyHtml}</section>`,
    );
    headerHtml = '';
    headingLevel = 0;
  }

  for (const block of blocks) {
    const fragments = convertToFragments(block, parser);
    if (block.type === 'heading') {
      if (block.level <= headingLevel) appendSection('');
      headingLevel = block.level;
    }
    const isHeader = block.type === 'heading' || (block.type === 'caption' && headingLevel > 0);
    if (isHeader) headerHtml += fragments.join('');
    else fragments.forEach(appendSection);
  }
  if (headerHtml) appendSection('');
  return sections.join('\n');
}

/** Renders the document's Markdown as a self-contained, printable page. */
export function renderHtml(
  document: ReportDocument,
  dataUrisByImagePath: ReadonlyMap<string, string>,
): string {
  return `<!doctype html>
<html lang="${document.language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(document.title)}</title>
<style>${REPORT_STYLES}</style>
</head>
<body>
${renderSections(document.blocks, createParser(dataUrisByImagePath))}
</body>
</html>
`;
}
