import { useTranslation } from 'react-i18next';

import type { ImportDestination } from '../../database/packImport';
import type { Pack } from '../../domain/pack/pack';
import { useServices } from '../../hooks';
import type { RouteParameters } from '../../routes';
import { importPack } from '../../services/importPack';
import { formatImportResult } from './importMessages';

/** Returns a function that imports a pack, announces the result and resolves with its route parameters. */
export function useCommitPack() {
  const { t } = useTranslation();
  const services = useServices();

  return async (
    pack: Pack,
    destination: ImportDestination,
  ): Promise<RouteParameters['ShowHome']> => {
    const result = await importPack(services, pack, destination);
    services.platform.toaster.showToast(formatImportResult(t, result), 'success');
    return { showId: result.showId, skippedRowCount: result.skippedRowCount };
  };
}
