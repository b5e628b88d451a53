import { StackActions, useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { ImportDestination } from '../../database/packImport';
import type { Pack, ParseOptions } from '../../domain/pack/pack';
import { useServices } from '../../hooks';
import { importPack, type ImportResult } from '../../services/importPack';

function formatImportResult(
  t: TFunction,
  { isReimport, addedCount, updatedCount }: ImportResult,
): string {
  if (!isReimport) return t('packImport.result.imported', { count: addedCount });
  if (addedCount + updatedCount === 0) return t('packImport.result.unchanged');
  return t('packImport.result.merged', { addedCount, updatedCount });
}

/**
 * Returns a function that imports a pack, announces the result and opens its show. `originShowId`
 * is the show from which the import started.
 */
export function useCommitPack(originShowId: string | undefined) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();

  return async (pack: Pack, destination: ImportDestination, options: ParseOptions) => {
    const result = await importPack(services, pack, destination, options);
    services.platform.toaster.showToast(formatImportResult(t, result), 'success');
    // The user left the screen during the final transaction, which cannot be aborted.
    if (options.signal?.aborted) return;
    const createAction = originShowId ? StackActions.popTo : StackActions.replace;
    const { showId, skippedRowCount, planWarnings } = result;
    navigation.dispatch(createAction('ShowHome', { showId, skippedRowCount, planWarnings }));
  };
}
