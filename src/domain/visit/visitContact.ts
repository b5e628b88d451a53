import { type ContactFields, EMPTY_CONTACT_FIELDS } from '../contact/contact';
import type { Timestamp } from '../time/time';

/** The fields of a contact that the user edits. */
export interface ContactDetails extends ContactFields {
  readonly wechatNickname: string;
  /** Free text. It starts as the payload for the source `qrText`. */
  readonly note: string;
}

export const EMPTY_CONTACT_DETAILS: ContactDetails = {
  ...EMPTY_CONTACT_FIELDS,
  wechatNickname: '',
  note: '',
};

export type ContactSource = 'card' | 'qrContact' | 'qrWechat' | 'qrText' | 'manual';

export interface Contact extends ContactDetails {
  readonly id: string;
  readonly visitId: string;
  /** The photo of the business card or WeChat code, in the same visit. */
  readonly photoId: string | null;
  readonly source: ContactSource;
  /** Identifies a QR code that is scanned twice. It is never opened. */
  readonly qrPayload: string | null;
  /** False for a suggestion that the user has neither confirmed nor edited. */
  readonly isConfirmed: boolean;
  readonly createdAt: Timestamp;
}

/** Returns the most specific text that identifies the contact, or '' when there is none. */
export function getContactLabel(contact: ContactDetails): string {
  const { name, localName, wechatNickname, company, localCompany, emails, phones } = contact;
  const names = [name, localName, wechatNickname, company, localCompany];
  const otherTexts = [...emails, ...phones, contact.wechatId, contact.website, contact.title];
  return [...names, ...otherTexts].find((text) => text !== '') ?? '';
}

/** False for an unreadable card, a WeChat code without a nickname, and a note alone. */
export function hasContactDetails(contact: ContactDetails): boolean {
  return getContactLabel(contact) !== '';
}
