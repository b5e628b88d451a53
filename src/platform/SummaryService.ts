import type { SummaryRequest, SummaryResponse } from '../domain/summary/summaryContract';

/**
 * The optional backend. Each method sends one request and rejects on a timeout, a network error,
 * a status outside 2xx or an invalid body.
 */
export interface SummaryService {
  summarize(request: SummaryRequest, backendUrl: string): Promise<SummaryResponse>;
  /** Sends no user content. */
  checkHealth(backendUrl: string): Promise<void>;
}
