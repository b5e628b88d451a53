import { parseBackendUrl } from '../domain/settings/parseBackendUrl';
import {
  HEALTH_PATH,
  healthResponseSchema,
  SUMMARIZE_PATH,
  SUMMARY_TIMEOUT_MS,
  summaryResponseSchema,
} from '../domain/summary/summaryContract';
import type { SummaryService } from '../platform/SummaryService';

/** `timeoutMs` covers the whole exchange, including the response body. */
export function createSummaryService(timeoutMs = SUMMARY_TIMEOUT_MS): SummaryService {
  async function fetchJson(
    backendUrl: string,
    path: string,
    options?: RequestInit,
  ): Promise<unknown> {
    const url = parseBackendUrl(backendUrl);
    if (url.errorCode) throw new Error(`backendUrl is ${url.errorCode}`);
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await fetch(url.baseUrl + path, {
        ...options,
        credentials: 'omit',
        // A redirect would send the text to a host that the user did not consent to.
        redirect: 'error',
        signal: controller.signal,
      });
      if (!response.ok) throw new Error(`${path} responded with status ${response.status}`);
      return await response.json();
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async summarize(request, backendUrl) {
      const body = await fetchJson(backendUrl, SUMMARIZE_PATH, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(request),
      });
      return summaryResponseSchema.parse(body);
    },
    async checkHealth(backendUrl) {
      healthResponseSchema.parse(await fetchJson(backendUrl, HEALTH_PATH));
    },
  };
}
