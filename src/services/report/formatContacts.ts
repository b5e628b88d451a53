import type { CellValue } from '../../domain/report/reportDocument';
import { getVisitDate, type TripReport } from '../../domain/report/tripReport';
import { type Contact, hasContactDetails } from '../../domain/visit/visitContact';
import type { VisitRecord } from '../../domain/visit/visitRecord';
import { type I18n, joinDetails } from '../../i18n';
import { buildSheetRows } from './buildSheetRows';
import { formatBooth, formatCompanyName } from './formatVisitFields';

function joinAlternatives(texts: readonly string[]): string {
  return texts.filter(Boolean).join(' / ');
}

function formatWechat({ wechatId, wechatNickname }: Contact, { t }: I18n): string {
  return joinDetails([
    wechatId && `${t('reportDocument.contact.wechatId')} ${wechatId}`,
    wechatNickname && `${t('reportDocument.contact.wechatNickname')} ${wechatNickname}`,
  ]);
}

/** Returns one line for each contact. A company is omitted when the visit has the same name. */
export function listContactLines(record: VisitRecord, i18n: I18n): string[] {
  const visitCompanyNames = [formatCompanyName(record, i18n), record.exhibitor?.localName];
  return record.contacts.filter(hasContactDetails).map((contact) => {
    const companyNames = [contact.company, contact.localCompany];
    const line = joinDetails([
      joinAlternatives([contact.name, contact.localName]),
      contact.title,
      joinAlternatives(companyNames.filter((name) => !visitCompanyNames.includes(name))),
      joinAlternatives(contact.phones),
      joinAlternatives(contact.emails),
      contact.website,
      formatWechat(contact, i18n),
    ]);
    return contact.isConfirmed ? line : `${line} (${i18n.t('terms.unconfirmed')})`;
  });
}

/** Returns a header row followed by one row for each contact. */
export function buildContactRows({ records }: TripReport, i18n: I18n): CellValue[][] {
  const { t } = i18n;
  const contacts = records.flatMap((record) =>
    record.contacts.filter(hasContactDetails).map((contact) => ({ ...contact, record })),
  );
  return buildSheetRows(contacts, [
    [t('reportDocument.fields.company'), ({ record }) => formatCompanyName(record, i18n)],
    [t('reportDocument.contact.name'), ({ name }) => name],
    [t('reportDocument.contact.localName'), ({ localName }) => localName],
    [t('reportDocument.contact.title'), ({ title }) => title],
    [t('reportDocument.contact.phone'), ({ phones }) => phones.join('\n')],
    [t('reportDocument.contact.email'), ({ emails }) => emails.join('\n')],
    [t('reportDocument.contact.wechatId'), ({ wechatId }) => wechatId],
    [t('reportDocument.contact.wechatNickname'), ({ wechatNickname }) => wechatNickname],
    [
      t('reportDocument.contact.company'),
      ({ company, localCompany }) => joinAlternatives([company, localCompany]),
    ],
    [t('reportDocument.fields.website'), ({ website }) => website],
    [t('reportDocument.fields.notes'), ({ note }) => note],
    [t('reportDocument.fields.visitDate'), ({ record }) => getVisitDate(record)],
    [t('reportDocument.fields.booth'), ({ record }) => formatBooth(record.exhibitor)],
    [t('terms.status'), ({ isConfirmed }) => (isConfirmed ? null : t('terms.unconfirmed'))],
  ]);
}
