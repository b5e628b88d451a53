import { Marked } from 'marked';

import { renderMarkdown } from './renderMarkdown';
import type { ReportDocument } from './reportDocument';
import { REPORT_STYLES } from './reportStyles';

function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/**
 * Renders the document's Markdown as a self-contained page. `dataUrisByImagePath` is applied
 * after parsing, so the Markdown parser never scans image data.
 */
export function renderHtml(
  document: ReportDocument,
  dataUrisByImagePath: ReadonlyMap<string, string>,
): string {
  const marked = new Marked({
    // An autolinked address would display the backslashes that escape it.
    tokenizer: { url: () => undefined },
    renderer: {
      image({ href, text }) {
        const caption = escapeHtml(text);
        return `<span class="photo"><img src="${dataUrisByImagePath.get(href)}" alt="${caption}">${caption}</span>`;
      },
    },
  });

  return `<!doctype html>
<html lang="${document.language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(document.title)}</title>
<style>${REPORT_STYLES}</style>
</head>
<body>
${marked.parse(renderMarkdown(document), { async: false })}</body>
</html>
`;
}
