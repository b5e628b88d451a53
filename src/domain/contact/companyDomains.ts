import type { ContactFields } from './contact';

const HOST = /^(?:[a-z]+:\/\/)?(?:[^@/\s]+@)?((?:[a-z\d-]+\.)+[a-z]{2,})(?:[:/?#\s]|$)/;
const PUBLIC_SUFFIX = /\.(?:(?:com?|net?|org?|ac|edu|gov?|re|gr)\.[a-z]{2}|[a-z]+)$/;

/** Mail providers and social networks, whose domain identifies no company. */
const SHARED_DOMAIN_NAMES = new Set(
  `gmail googlemail outlook hotmail live msn yahoo ymail icloud me aol proton protonmail gmx web
  t-online mail yandex zoho qq foxmail 163 126 139 188 189 263 yeah sina sohu aliyun 21cn tom hinet
  naver daum hanmail nate kakao korea docomo ezweb softbank nifty biglobe ocn so-net plala
  linkedin facebook instagram twitter x youtube weibo xing wechat google wa line`.split(/\s+/),
);
/** Marketplaces and site builders, where the subdomain identifies the company. */
const HOSTING_DOMAIN_NAMES = new Set(
  `alibaba 1688 made-in-china globalsources taobao tmall ec21 tradekorea cafe24 modoo imweb
  wixsite wordpress jimdo myshopify`.split(/\s+/),
);

export interface CompanyDomain {
  /** "acme" for "sales@mail.acme.co.kr". */
  readonly name: string;
  /** "acme.co.kr" for "sales@mail.acme.co.kr". */
  readonly domain: string;
}

/** Returns null if `address`, a URL or an email address, is malformed or on a shared service. */
export function parseCompanyDomain(address: string): CompanyDomain | null {
  const host = HOST.exec(address.trim().toLowerCase())?.[1]?.replace(/^www\./, '');
  if (!host) return null;
  const labels = host.replace(PUBLIC_SUFFIX, '').split('.');
  const name = labels.pop() ?? '';
  if (SHARED_DOMAIN_NAMES.has(name)) return null;
  const domain = host.split('.').slice(labels.length).join('.');
  if (!HOSTING_DOMAIN_NAMES.has(name)) return { name, domain };
  const [subdomain] = labels;
  return subdomain ? { name: subdomain, domain: `${subdomain}.${domain}` } : null;
}

export function listCompanyDomains(
  fields: Pick<ContactFields, 'website' | 'emails'>,
): CompanyDomain[] {
  return [fields.website, ...fields.emails].flatMap((address) => parseCompanyDomain(address) ?? []);
}
