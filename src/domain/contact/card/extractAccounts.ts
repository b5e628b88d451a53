import { parseCompanyDomain } from '../companyDomains';
import { hasLegalForm } from '../companyName';
import { findNumberIndex, listLabelledNumbers } from './extractPhones';
import { ANY_LABEL, IDENTIFIER_LABEL, LABEL_SUFFIX, WECHAT_LABEL } from './vocabulary/labels';

const EMAILS = /[a-z\d][\w.+'-]*@(?:[a-z\d-]+\.)+[a-z]{2,}/gi;
/** A label that only a period separates from the address. A lowercase "e." is an initial. */
const ATTACHED_EMAIL_LABEL = /^(?:[Ee]-?[Mm]ail\.|E-?MAIL\.|E\.(?=[a-z\d]))(?=[^@])/;

const URL_PATH = String.raw`(?:/[\w./~%?=&#-]*)?`;
const PREFIXED_URL = new RegExp(
  String.raw`(?:https?://|www\.)(?:[a-z\d-]+\.)+[a-z]{2,}${URL_PATH}`,
  'i',
);
const TOP_LEVEL_DOMAIN = '(?:com|net|org|biz|info|tech|asia|global|shop|design|example|[a-z]{2})';
const BARE_URL = new RegExp(
  String.raw`(?<![\wÀ-ž-])(?:[a-z\d-]{2,}\.)+${TOP_LEVEL_DOMAIN}(?![\w.])${URL_PATH}|[\w-]+\.(?:com|COM|net|io)(?![\w.])`,
);
const ACCOUNT_LABEL = new RegExp(`${WECHAT_LABEL}|${IDENTIFIER_LABEL}[: ]`, 'i');

const WECHAT = new RegExp(WECHAT_LABEL, 'i');
const WECHAT_ID = new RegExp(
  `${WECHAT_LABEL}${LABEL_SUFFIX}(?: ?[/&(]? ?${ANY_LABEL}${LABEL_SUFFIX}(?![\\w-]))?[ :.)]*` +
    String.raw`(?!${ANY_LABEL}[ :]|official|account)([a-z_][\w-]{4,27})(?![\w@.-])`,
  'i',
);
const SAME_AS_PHONE = new RegExp(
  `同微信|微信同|\\(${WECHAT_LABEL}[^)]*\\)|\\d ?${WECHAT_LABEL}$|same as ${WECHAT_LABEL}`,
  'i',
);
const LABEL_WITH_COLON = new RegExp(`${ANY_LABEL}${LABEL_SUFFIX}\\.? ?:|${WECHAT_LABEL}`, 'i');
const TRAILING_LABELS = new RegExp(`(?:${ANY_LABEL}${LABEL_SUFFIX}[ .:/&)]*){1,3}$`, 'i');

export function extractEmails(lineTexts: readonly string[]): string[] {
  const emails = lineTexts
    .flatMap((text) => text.match(EMAILS) ?? [])
    .map((email) => email.replace(ATTACHED_EMAIL_LABEL, '').toLowerCase());
  return [...new Set(emails)];
}

export function removeEmails(text: string): string {
  return text.replace(EMAILS, '|');
}

function findUrl(text: string): string | undefined {
  const allowsBareUrl = !hasLegalForm(text) && !ACCOUNT_LABEL.test(text) && !text.includes('@');
  return (PREFIXED_URL.exec(text) ?? (allowsBareUrl ? BARE_URL.exec(text) : null))?.[0];
}

/** Returns the first printed URL that is not a profile on a social network. */
export function extractWebsite(lineTexts: readonly string[]): string {
  const urls = lineTexts.flatMap((text) => text.split('|').flatMap((part) => findUrl(part) ?? []));
  const website = urls.find((url) => parseCompanyDomain(url) !== null) ?? '';
  return website.replace(/^(?:https?:\/\/)?[^/]+/i, (origin) => origin.toLowerCase());
}

function findWechatNumber(text: string): string | undefined {
  const markerIndex = text.search(SAME_AS_PHONE);
  const entry =
    listLabelledNumbers(text.slice(0, markerIndex + 1)).at(-1) ??
    listLabelledNumbers(text).find(({ label }) => WECHAT.test(label));
  return entry?.number.replace(/[^\d+]/g, '');
}

/** Returns the labelled WeChat ID, or the phone number that the card marks as one. */
export function extractWechatId(lineTexts: readonly string[]): string {
  const ids = lineTexts
    .filter((text) => WECHAT.test(text))
    .map((text) => WECHAT_ID.exec(text)?.[1] ?? findWechatNumber(text));
  return ids.find(Boolean) ?? '';
}

/** Returns the part of `text` before its first label, number, email address or URL. */
export function removeContactDetails(text: string): string {
  const url = findUrl(text);
  const indices = [
    text.search(EMAILS),
    text.search(LABEL_WITH_COLON),
    findNumberIndex(text),
    url ? text.indexOf(url) : -1,
  ].filter((index) => index >= 0);
  if (indices.length === 0) return text;
  return text.slice(0, Math.min(...indices)).replace(TRAILING_LABELS, '');
}
