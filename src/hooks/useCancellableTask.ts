import { useEffect, useRef, useState } from 'react';

import type { ParseOptions } from '../domain/pack/pack';

/** Runs one task at a time. Starting another task or unmounting aborts the current one. */
export function useCancellableTask() {
  /** The completed fraction, or null while no task runs. */
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelTask() {
    controllerRef.current?.abort();
  }

  /** Rejects with the task's error, unless the task was aborted. */
  async function runTask(task: (options: Required<ParseOptions>) => Promise<void>) {
    cancelTask();
    const controller = new AbortController();
    controllerRef.current = controller;
    // Whole percentages limit a task to 100 renders.
    const onProgress = (fraction: number) => {
      if (!controller.signal.aborted) setProgress(Math.floor(fraction * 100) / 100);
    };
    setProgress(0);
    try {
      await task({ signal: controller.signal, onProgress });
    } catch (error) {
      if (!controller.signal.aborted) throw error;
    } finally {
      if (controllerRef.current === controller) setProgress(null);
    }
  }

  return { progress, runTask, cancelTask };
}
