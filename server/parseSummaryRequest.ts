import {
  hasSummaryContent,
  type SummaryRequest,
  summaryRequestSchema,
} from '../src/domain/summary/summaryContract';
import { HttpError } from './HttpError';

/** Returns the validated `body`, or throws an `invalidRequest` HttpError that names the field. */
export function parseSummaryRequest(body: unknown): SummaryRequest {
  const { data: request, error } = summaryRequestSchema.safeParse(body);
  if (error) {
    // Zod's own messages quote unknown keys, which are request text.
    const [issue] = error.issues;
    const fieldPath = ['body', ...(issue?.path ?? [])].join('.');
    const problem =
      issue?.code === 'unrecognized_keys' ? 'has an unknown field' : 'is missing or invalid';
    throw new HttpError('invalidRequest', `${fieldPath} ${problem}`);
  }
  if (!hasSummaryContent(request)) {
    throw new HttpError('invalidRequest', 'body.answers or body.notes must contain text');
  }
  return request;
}
