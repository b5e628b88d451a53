import type { ParseOptions } from './pack';

const CHUNK_SIZE = 1000;

export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('The operation was aborted by its signal');
}

/** Yields to the event loop between chunks, so that progress renders and `signal` can abort. */
export async function forEachInChunks<Item>(
  items: readonly Item[],
  processItem: (item: Item, index: number) => void,
  { signal, onProgress }: ParseOptions = {},
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += CHUNK_SIZE) {
    if (startIndex > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    assertNotAborted(signal);
    const chunk = items.slice(startIndex, startIndex + CHUNK_SIZE);
    chunk.forEach((item, offset) => processItem(item, startIndex + offset));
    onProgress?.((startIndex + chunk.length) / items.length);
  }
}
