import { useEffect, useState } from 'react';
import type { Observable } from 'rxjs';

import type { Services } from '../services/Services';
import { useServices } from './useServices';

type QueryState<Result> = { result: Result | undefined } | { error: unknown };

/**
 * Subscribes to `observeQuery(database, ...parameters)` and returns its latest result, or
 * undefined before the first one. When `parameters` change, the previous result stays until the
 * next arrives. `observeQuery` must be a stable function and `parameters` JSON-serializable.
 * A query error is rethrown to the error boundary.
 */
export function useQuery<Parameters extends unknown[], Result>(
  observeQuery: (database: Services['database'], ...parameters: Parameters) => Observable<Result>,
  ...parameters: Parameters
): Result | undefined {
  const { database } = useServices();
  const [state, setState] = useState<QueryState<Result>>({ result: undefined });
  const parametersKey = JSON.stringify(parameters);

  useEffect(() => {
    const subscription = observeQuery(database, ...parameters).subscribe({
      next: (result) => setState({ result }),
      error: (error: unknown) => setState({ error }),
    });
    return () => subscription.unsubscribe();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- parametersKey compares parameters by value.
  }, [database, observeQuery, parametersKey]);

  if ('error' in state) throw state.error;
  return state.result;
}
