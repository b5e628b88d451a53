import { splitPrintableLines } from '../../domain/report/plainText';
import type { VisitRecord } from '../../domain/visit/visitRecord';
import { getCompanyName, type I18n } from '../../i18n';
import { listContactLines } from './formatContacts';
import {
  formatCompanyProfile,
  formatDistinctNotes,
  formatSummary,
  formatVisitStart,
  listFollowUpLines,
  listKeyPoints,
  listTermLines,
} from './formatVisitFields';

function formatBulletList(items: readonly string[]): string {
  return items.map((item) => `• ${item}`).join('\n');
}

/** Returns one visit as plain text for a messenger or an email. Empty fields are omitted. */
export function buildVisitText(record: VisitRecord, i18n: I18n): string {
  const { t } = i18n;
  const header = [
    getCompanyName(record, t),
    formatCompanyProfile(record.exhibitor, record.visit.rating),
    formatVisitStart(record, i18n),
  ].join('\n');
  const fields = [
    [t('reportDocument.fields.contacts'), formatBulletList(listContactLines(record, i18n))],
    [t('reportDocument.fields.summary'), formatSummary(record, i18n)],
    [t('terms.title'), formatBulletList(listTermLines(record, i18n))],
    [t('reportDocument.fields.keyPoints'), formatBulletList(listKeyPoints(record))],
    [t('reportDocument.fields.notes'), formatDistinctNotes(record, i18n)],
    [t('reportDocument.fields.followUps'), listFollowUpLines(record, i18n).join('\n')],
  ]
    .filter(([, text]) => text !== '')
    .map(([title, text]) => `[${title}]\n${text}`);
  return [header, ...fields].map((text) => splitPrintableLines(text).join('\n')).join('\n\n');
}
