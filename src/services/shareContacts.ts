import { generateId } from '../database/generateId';
import { getVisitRecord } from '../database/visitRecords';
import { formatVcards } from '../domain/contact/formatVcards';
import { getTemporaryPath } from '../domain/media/mediaPaths';
import { createFileName } from '../domain/report/fileName';
import { type Contact, getContactLabel, hasContactDetails } from '../domain/visit/visitContact';
import type { VisitRecord } from '../domain/visit/visitRecord';
import type { I18n } from '../i18n';
import type { Services } from './Services';

type ContactRecord = Pick<VisitRecord, 'visit' | 'exhibitor' | 'contacts'>;

function buildVcardFields(contact: Contact, { visit, exhibitor }: ContactRecord, i18n: I18n) {
  const { name, localName, company, localCompany, wechatNickname: nickname } = contact;
  const nicknameLine = nickname && i18n.t('contacts.wechatName', { name: nickname });
  return {
    ...contact,
    name: name || localName ? name : nickname,
    company: company || localCompany ? company : (exhibitor?.name ?? visit.companyName),
    note: [nicknameLine, contact.note].filter(Boolean).join('\n'),
  };
}

/** Shares the contacts of `records` as `<title>.vcf`. A contact without a company gets its visit's. */
export async function shareContacts(
  { platform, i18n }: Pick<Services, 'platform' | 'i18n'>,
  records: readonly ContactRecord[],
  title: string,
): Promise<void> {
  const vcards = records.flatMap((record) =>
    record.contacts
      .filter(hasContactDetails)
      .map((contact) => buildVcardFields(contact, record, i18n)),
  );
  const path = getTemporaryPath(`contacts-${generateId()}/${createFileName(title, 'vcf')}`);
  await platform.fileSystem.writeFile(path, formatVcards(vcards));
  await platform.shareSheet.shareFile(path, 'text/x-vcard');
}

/** Does nothing when the contact does not exist or has no field that a vCard could hold. */
export async function shareContact(
  services: Pick<Services, 'database' | 'platform' | 'i18n'>,
  visitId: string,
  contactId: string,
): Promise<void> {
  const record = await getVisitRecord(services.database, visitId);
  const contact = record?.contacts.find(({ id }) => id === contactId);
  if (!record || !contact || !hasContactDetails(contact)) return;
  await shareContacts(services, [{ ...record, contacts: [contact] }], getContactLabel(contact));
}
