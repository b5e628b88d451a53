/** Android reads the page margin from `@page`; on iOS the PDF adapter passes the same 15 mm. */
export const REPORT_STYLES = `
@page { size: A4; margin: 15mm; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  margin: 0;
  color: #11151c;
  font: 10pt/1.55 -apple-system, Roboto, 'Noto Sans', 'Liberation Sans', sans-serif;
  overflow-wrap: anywhere;
}
@media screen { body { max-width: 190mm; margin: 0 auto; padding: 8mm 5mm; } }
:lang(ko) { word-break: keep-all; }
h1, h2, h3, h4 { line-height: 1.3; break-after: avoid; break-inside: avoid; }
h1 { margin: 0 0 2mm; font-size: 22pt; }
h2 { margin: 9mm 0 3mm; padding-bottom: 1.5mm; border-bottom: 1.5pt solid #11151c; font-size: 14pt; }
h3 { margin: 8mm 0 1.5mm; padding-left: 2.5mm; border-left: 3.5pt solid #ffc531; font-size: 12.5pt; }
h2 + h3 { margin-top: 4mm; }
h4 { margin: 3.5mm 0 1mm; color: #1f4fe0; font-size: 9pt; }
p, ul { margin: 0 0 2mm; orphans: 2; widows: 2; }
ul { padding-left: 5mm; }
li:has(> input) { margin-left: -5mm; list-style: none; }
input { margin: 0 1mm 0 0; vertical-align: -1.5pt; }
blockquote { margin: 0; color: #596273; font-size: 9pt; }
h3 + blockquote { break-after: avoid; }
table { width: 100%; margin: 0 0 3mm; border-collapse: collapse; font-size: 9pt; overflow-wrap: break-word; }
thead { display: table-header-group; }
tr { break-inside: avoid; }
th, td { padding: 1.5mm 2mm; border-bottom: 0.5pt solid #e2e5eb; text-align: left; vertical-align: top; }
th { background: #f4f5f7; color: #596273; white-space: nowrap; }
.photo { display: inline-block; width: 32%; margin: 1mm 0.5% 1mm 0; color: #596273; font-size: 8pt; break-inside: avoid; }
.photo img { display: block; width: 100%; height: 43mm; border-radius: 2mm; background: #f4f5f7; object-fit: contain; }
`;
