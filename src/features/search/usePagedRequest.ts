import { useState } from 'react';

/** Each load reads from the first row, so geometric growth keeps the total rows read linear. */
const LIMIT_GROWTH_FACTOR = 2;

export function usePagedRequest<Request extends { readonly limit: number }>(
  initialRequest: Request,
) {
  const [request, setRequest] = useState(initialRequest);

  /** Also returns to the first page. */
  function updateRequest(changes: Partial<Request>) {
    setRequest((current) => ({ ...current, ...changes, limit: initialRequest.limit }));
  }

  /** Repeated calls with the same `loadedRequest` load one page. */
  function loadNextPage(loadedRequest: Pick<Request, 'limit'>) {
    setRequest((current) => ({ ...current, limit: loadedRequest.limit * LIMIT_GROWTH_FACTOR }));
  }

  return { request, updateRequest, loadNextPage };
}
