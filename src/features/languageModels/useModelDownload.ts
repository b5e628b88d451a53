import { useTranslation } from 'react-i18next';

import { combineModelStatuses, type LanguageModel } from '../../domain/language/languageModel';
import type { ModelStatus } from '../../domain/language/modelStatus';
import { useAction, useServices } from '../../hooks';
import { useIsOnline } from './useIsOnline';
import { useModelStatuses } from './useModelStatuses';

interface ModelDownload {
  /** The combined status. Undefined until the first check completes. */
  readonly status: ModelStatus | undefined;
  readonly isOnline: boolean;
  /** Downloads the missing models, and tells the user when that fails. */
  readonly downloadModels: () => void;
}

export function useModelDownload(models: readonly LanguageModel[]): ModelDownload {
  const { t } = useTranslation();
  const { languageModels, platform } = useServices();
  const statuses = useModelStatuses(models);
  const isOnline = useIsOnline();

  const downloadModels = useAction(async () => {
    const outcome = await languageModels.downloadModels(models);
    if (outcome === 'installed') return;
    platform.toaster.showToast(t(`languageModels.outcomes.${outcome}`), 'error');
  });

  return { status: statuses && combineModelStatuses(statuses), isOnline, downloadModels };
}
