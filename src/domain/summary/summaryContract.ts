import { z } from 'zod';

import { INTERFACE_LANGUAGES } from '../language/language';

export const SUMMARIZE_PATH = '/summarize';
export const HEALTH_PATH = '/health';

/** The app aborts a request after this duration, so the server must respond sooner. */
export const SUMMARY_TIMEOUT_MS = 20_000;
export const MAX_REQUEST_BYTES = 1024 * 1024;

export const RESPONSE_LIMITS = {
  summaryLength: 1000,
  itemLength: 300,
  keyPointCount: 5,
  followUpCount: 10,
} as const;

const MAX_REQUEST_ITEM_COUNT = 2000;

/** Checks the length first, because validation allocates an issue for every invalid item. */
function createBoundedArraySchema<Item>(schema: z.ZodType<Item>) {
  return z.array(z.unknown()).max(MAX_REQUEST_ITEM_COUNT).pipe(z.array(schema));
}

/** The body of `POST /summarize`. Unknown fields are rejected, so only this text is accepted. */
export const summaryRequestSchema = z.strictObject({
  language: z.enum(INTERFACE_LANGUAGES),
  questions: createBoundedArraySchema(z.string()),
  answers: createBoundedArraySchema(
    z.strictObject({
      question: z.string().optional(),
      transcript: z.string(),
      translation: z.string(),
    }),
  ),
  notes: z.string(),
});
export type SummaryRequest = z.infer<typeof summaryRequestSchema>;

const itemSchema = z.string().trim().min(1).max(RESPONSE_LIMITS.itemLength);

export const summaryResponseSchema = z.object({
  summary: z.string().trim().min(1).max(RESPONSE_LIMITS.summaryLength),
  keyPoints: z.array(itemSchema).max(RESPONSE_LIMITS.keyPointCount),
  followUps: z.array(itemSchema).max(RESPONSE_LIMITS.followUpCount),
});
export type SummaryResponse = z.infer<typeof summaryResponseSchema>;

export const healthResponseSchema = z.object({ status: z.literal('ok') });
export type HealthResponse = z.infer<typeof healthResponseSchema>;

/** False when the notes and every answer are blank. The server responds 400 to such a request. */
export function hasSummaryContent({ answers, notes }: SummaryRequest): boolean {
  return (
    notes.trim() !== '' ||
    answers.some(({ transcript, translation }) => `${transcript}${translation}`.trim() !== '')
  );
}
