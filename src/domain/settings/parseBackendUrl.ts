import { z } from 'zod';

const LOOPBACK_HOSTNAME_PATTERN = /^(?:localhost|127(?:\.\d{1,3}){3}|\[::1\])$/;
const httpUrlSchema = z.url({ protocol: /^https?$/ }).regex(/^[^\s?#@]+$/);

export type BackendUrlErrorCode = 'empty' | 'invalid' | 'insecure';

export type ParsedBackendUrl =
  | { readonly errorCode: null; readonly baseUrl: string; readonly host: string }
  | { readonly errorCode: BackendUrlErrorCode };

/**
 * Requires HTTPS, except on loopback, and assumes it when `text` has no scheme. Rejects
 * credentials, a query and a fragment. `baseUrl` has no trailing slash.
 */
export function parseBackendUrl(text: string): ParsedBackendUrl {
  const address = text.trim();
  if (address === '') return { errorCode: 'empty' };
  const result = httpUrlSchema.safeParse(address.includes(':/') ? address : `https://${address}`);
  if (!result.success) return { errorCode: 'invalid' };
  const { protocol, hostname, host, pathname } = new URL(result.data);
  if (protocol !== 'https:' && !LOOPBACK_HOSTNAME_PATTERN.test(hostname)) {
    return { errorCode: 'insecure' };
  }
  const baseUrl = [`${protocol}//${host}`, ...pathname.split('/').filter(Boolean)].join('/');
  return { errorCode: null, baseUrl, host };
}
