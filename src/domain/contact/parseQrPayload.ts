import type { ContactFields } from './contact';
import { parseMeCard } from './parseMeCard';
import { parseVcards } from './parseVcards';

export type QrPayload =
  | { readonly kind: 'contact'; readonly fields: ContactFields }
  | { readonly kind: 'wechat'; readonly url: string }
  | { readonly kind: 'text'; readonly text: string };

const VCARD_PREFIX = /^BEGIN:VCARD/i;
const MECARD_PREFIX = /^MECARD:/i;
/** Personal, official-account and WeCom codes; articles on mp.weixin.qq.com are not contacts. */
const WECHAT_URL =
  /^(?:weixin:\/\/(?!wxpay)|https?:\/\/(?:u\.wechat\.com|(?:work\.)?weixin\.qq\.com)\/)\S+$/i;

function parseContacts(payload: string): ContactFields[] {
  if (VCARD_PREFIX.test(payload)) return parseVcards(payload);
  return MECARD_PREFIX.test(payload) ? [parseMeCard(payload.replace(MECARD_PREFIX, ''))] : [];
}

/** Classifies the text of a QR code. A malformed or empty contact stays text. */
export function parseQrPayload(text: string): QrPayload {
  const payload = text.trim();
  if (WECHAT_URL.test(payload)) return { kind: 'wechat', url: payload };
  const fields = parseContacts(payload).find((contact) =>
    Object.values(contact).some((value) => value.length > 0),
  );
  return fields ? { kind: 'contact', fields } : { kind: 'text', text };
}
