/** User text that HTML, XML, Markdown or a spreadsheet would otherwise interpret. */
export const MARKUP_TEXTS = [
  '<script>',
  'a | b',
  '4~6주',
  '# title',
  '=SUM(A1)',
  '+86 21',
  'R&D "A"',
  '_x0041_',
];
