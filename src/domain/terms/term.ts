export const TERM_KINDS = [
  'unitPrice',
  'moq',
  'leadTime',
  'toolingCost',
  'sampleCost',
  'deposit',
  'warranty',
  'incoterm',
  'certification',
] as const;
export type TermKind = (typeof TERM_KINDS)[number];
