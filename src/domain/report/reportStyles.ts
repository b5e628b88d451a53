export const REPORT_COLORS = {
  text: '#11151c',
  secondaryText: '#596273',
  accent: '#1f4fe0',
  highlight: '#ffc531',
  border: '#d5d9e0',
  fill: '#f4f5f7',
};

/** Android reads the page margin from `@page`; on iOS the PDF adapter passes the same value. */
export const PAGE_MARGIN_MM = 15;

/** Six portrait photos fill a row. */
export const PHOTO_HEIGHT_MM = 37.5;

const { text, secondaryText, accent, highlight, border, fill } = REPORT_COLORS;

const TEXT_STYLES = `
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  margin: 0;
  color: ${text};
  font: 9.5pt/1.5 -apple-system, Roboto, 'Noto Sans', 'Liberation Sans', sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}
@media screen { body { max-width: 190mm; margin: 0 auto; padding: 8mm 5mm; } }
:lang(ko) { word-break: keep-all; }
:lang(zh), :lang(ja) { word-break: normal; }
h1, h2, h3, h4 { margin: 0; line-height: 1.3; }
h1 { margin-bottom: 1.5mm; font-size: 21pt; letter-spacing: -0.015em; }
h2 { margin: 8mm 0 3mm; padding-bottom: 1.5mm; border-bottom: 1.2pt solid; font-size: 13.5pt; }
h3 { margin: 7mm 0 1.5mm; padding-left: 2.5mm; border-left: 3.5pt solid ${highlight}; font-size: 11.5pt; }
.heading + .heading h3 { margin-top: 4mm; }
h4 { margin: 3mm 0 1mm; color: ${accent}; font-size: 8.5pt; }
p, ul { margin: 0 0 2mm; }
ul { padding-left: 5mm; }
li + li { margin-top: 0.5mm; }
blockquote { margin: 0; color: ${secondaryText}; font-size: 8.5pt; }
.checklist li { list-style: none; }
.checkbox { display: inline-block; width: 3mm; height: 3mm; margin: 0 2mm -0.4mm -5mm; border: 0.75pt solid ${secondaryText}; border-radius: 0.5mm; }
.checked::after { content: ''; display: block; width: 1.1mm; height: 2mm; margin: 0 auto; border: solid; border-width: 0 1pt 1pt 0; transform: rotate(45deg); }
.images p { margin: 0; font-size: 0; orphans: 1; widows: 1; }
.photo { display: inline-block; max-width: 98%; margin: 0.5mm 1.6mm 1mm 0; color: ${secondaryText}; font-size: 7.5pt; vertical-align: top; }
.photo img { display: block; max-width: 100%; height: ${PHOTO_HEIGHT_MM}mm; margin-bottom: 0.5mm; object-fit: contain; }
`;

const TABLE_STYLES = `
table { width: 100%; margin: 0 0 2.5mm; border-collapse: collapse; table-layout: fixed; font-size: 8.5pt; line-height: 1.4; font-variant-numeric: tabular-nums; }
th, td { padding: 1.2mm 1.6mm; border-bottom: 0.5pt solid ${border}; text-align: left; vertical-align: top; }
th { background: ${fill}; color: ${secondaryText}; font-size: 8pt; }
.facts table { font-size: 9.5pt; }
.facts thead { display: none; }
.facts td:first-child { color: ${secondaryText}; }
.figures table { margin-top: 4mm; }
.figures th, .figures td { border: 0; background: ${fill}; text-align: center; }
.figures th { padding: 3mm 1mm 0; font-weight: normal; vertical-align: bottom; }
.figures td { padding: 0 1mm 2mm; font-size: 18pt; font-weight: bold; }
`;

/**
 * WebKit, which prints on iOS, ignores `break-after: avoid`, so an unbreakable header reserves room
 * for the start of its section with padding that a negative margin cancels. WebKit also does not
 * repeat table headers, so there a table, which paginateTable limits to a page, is unbreakable.
 */
const PAGINATION_STYLES = `
@page {
  size: A4;
  margin: ${PAGE_MARGIN_MM}mm;
  @bottom-center { content: counter(page) ' / ' counter(pages); color: ${secondaryText}; font: 8pt sans-serif; }
}
header, tr, li, .figures { break-inside: avoid; }
header:not(:last-child) { --reserved-height: 16mm; margin-bottom: calc(-1 * var(--reserved-height)); padding-bottom: var(--reserved-height); break-after: avoid; }
header:has(+ .images) { --reserved-height: ${PHOTO_HEIGHT_MM + 7}mm; }
section:has(> .table):not(:has(tr:nth-child(5))) { break-inside: avoid; }
hr { margin: 0; border: 0; }
.pageBreak { break-after: page; }
@supports (font: -apple-system-body) { section:has(> .table) { break-inside: avoid; } }
`;

export const REPORT_STYLES = TEXT_STYLES + TABLE_STYLES + PAGINATION_STYLES;
