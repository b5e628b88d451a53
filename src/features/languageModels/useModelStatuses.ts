import { useEffect, useState } from 'react';
import { combineLatest, defaultIfEmpty } from 'rxjs';

import { getModelKey, type LanguageModel } from '../../domain/language/languageModel';
import type { ModelStatus } from '../../domain/language/modelStatus';
import { useServices } from '../../hooks';

/** Returns the current status of each of `models`, or undefined until all have been read. */
export function useModelStatuses(models: readonly LanguageModel[]): ModelStatus[] | undefined {
  const { languageModels } = useServices();
  const [result, setResult] = useState<{ modelsKey: string; statuses: ModelStatus[] }>();
  const modelsKey = models.map(getModelKey).join();

  useEffect(() => {
    const subscription = combineLatest(models.map((model) => languageModels.observeStatus([model])))
      .pipe(defaultIfEmpty([]))
      .subscribe((statuses) => setResult({ modelsKey, statuses }));
    return () => subscription.unsubscribe();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- modelsKey compares models by value.
  }, [languageModels, modelsKey]);

  return result?.modelsKey === modelsKey ? result.statuses : undefined;
}
