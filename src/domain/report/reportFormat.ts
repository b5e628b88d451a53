export const REPORT_FORMATS = ['pdf', 'word', 'excel', 'markdown', 'csv'] as const;
export type ReportFormat = (typeof REPORT_FORMATS)[number];
