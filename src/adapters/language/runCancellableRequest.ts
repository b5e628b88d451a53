import { LanguageError } from '../../domain/language/LanguageError';
import { callLanguageModule } from './callLanguageModule';

/** Rejects as soon as `signal` aborts, so that a stalled recognizer cannot block the caller. */
export function runCancellableRequest<Result>(
  signal: AbortSignal | undefined,
  startRequest: () => Promise<Result>,
  cancelRequest?: () => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectAsCancelled = () => reject(new LanguageError('cancelled', 'signal was aborted'));
    if (signal?.aborted) {
      rejectAsCancelled();
      return;
    }
    const handleAbort = () => {
      rejectAsCancelled();
      cancelRequest?.();
    };
    signal?.addEventListener('abort', handleAbort);
    void callLanguageModule(startRequest)
      .finally(() => signal?.removeEventListener('abort', handleAbort))
      .then(resolve, reject);
  });
}
