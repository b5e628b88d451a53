import type { ParseOptions } from './pack';

/** Returns options for one step, whose progress from 0 to 1 is reported as `start` to `end`. */
export function scaleProgress(
  { signal, onProgress }: ParseOptions,
  start: number,
  end: number,
): ParseOptions {
  return { signal, onProgress: (fraction) => onProgress?.(start + fraction * (end - start)) };
}
