import { APIError, OpenAI } from 'openai';

import type { SummaryRequest, SummaryResponse } from '../src/domain/summary/summaryContract';
import { buildMessages } from './buildMessages';
import { HttpError } from './HttpError';
import { parseCompletion } from './parseCompletion';
import type { ServerConfig } from './parseConfig';

const MAX_OUTPUT_TOKEN_COUNT = 1500;

export interface SummaryModel {
  /** Makes one model request, which `signal` cancels. Rejects with an HttpError. */
  generateSummary(request: SummaryRequest, signal: AbortSignal): Promise<SummaryResponse>;
}

/** Omits the provider's error message, which can quote the prompt or the API key. */
function describeFailure(error: unknown): string {
  return error instanceof APIError && error.status !== undefined
    ? `model endpoint responded with status ${error.status}`
    : 'model request ended without a readable response';
}

export function createSummaryModel(config: ServerConfig['model']): SummaryModel {
  const client = new OpenAI({
    baseURL: config.baseUrl,
    apiKey: config.apiKey,
    maxRetries: 0,
    // Overrides OPENAI_LOG, whose debug level prints request bodies.
    logLevel: 'off',
  });

  async function requestCompletion(request: SummaryRequest, signal: AbortSignal): Promise<unknown> {
    // One signal bounds the whole exchange, including a response body that stalls.
    const timeoutSignal = AbortSignal.timeout(config.timeoutMs);
    try {
      return await client.chat.completions.create(
        {
          model: config.name,
          messages: buildMessages(request),
          response_format: { type: 'json_object' },
          [config.tokenLimitParameter]: MAX_OUTPUT_TOKEN_COUNT,
        },
        { signal: AbortSignal.any([signal, timeoutSignal]) },
      );
    } catch (error) {
      throw timeoutSignal.aborted
        ? new HttpError('modelTimeout', `model request exceeded ${config.timeoutMs} ms`)
        : new HttpError('modelFailed', describeFailure(error));
    }
  }

  return {
    async generateSummary(request, signal) {
      return parseCompletion(await requestCompletion(request, signal));
    },
  };
}
