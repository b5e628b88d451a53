import { z } from 'zod';

import {
  RESPONSE_LIMITS,
  type SummaryResponse,
  summaryResponseSchema,
} from '../src/domain/summary/summaryContract';
import { HttpError } from './HttpError';

/** A model whose endpoint ignores `response_format` may wrap its JSON in a Markdown code fence. */
const CODE_FENCE_PATTERN = /^```(?:json)?|```$/gi;

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

/** Removes blank, repeated and excess items, which do not invalidate the rest of a summary. */
function createListSchema(maxItemCount: number) {
  return z
    .array(z.string().trim())
    .transform((items) => [...new Set(items)].filter((item) => item !== '').slice(0, maxItemCount));
}

const modelOutputSchema = z
  .object({
    summary: z.string(),
    keyPoints: createListSchema(RESPONSE_LIMITS.keyPointCount),
    followUps: createListSchema(RESPONSE_LIMITS.followUpCount),
  })
  .pipe(summaryResponseSchema);

function parseContent(content: string): unknown {
  try {
    return JSON.parse(content.trim().replace(CODE_FENCE_PATTERN, ''));
  } catch {
    throw new HttpError('modelFailed', 'model output is not JSON');
  }
}

/** Returns the summary in a chat completion body, or throws a `modelFailed` HttpError. */
export function parseCompletion(completion: unknown): SummaryResponse {
  const choice = completionSchema.safeParse(completion).data?.choices[0];
  if (!choice) throw new HttpError('modelFailed', 'model response is not a chat completion');
  if (choice.finish_reason === 'length') {
    throw new HttpError('modelFailed', 'model output reached the token limit');
  }
  const output = modelOutputSchema.safeParse(parseContent(choice.message.content ?? ''));
  if (!output.success) {
    throw new HttpError('modelFailed', 'model output does not match the summary schema');
  }
  return output.data;
}
