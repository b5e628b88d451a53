import { useTranslation } from 'react-i18next';

import { MAX_PACK_MEGABYTES, MAX_ROW_COUNT } from '../../domain/pack/pack';
import type { Show } from '../../domain/show/show';
import { useExclusiveAction, useServices } from '../../hooks';
import { exportPack } from '../../services/exportPack';

const PACK_LIMITS = { megabytes: MAX_PACK_MEGABYTES, rowCount: MAX_ROW_COUNT };

/** Returns a function that exports a show as a pack and opens the share sheet. */
export function useSharePack(): (show: Show) => void {
  const { t } = useTranslation();
  const services = useServices();
  const { dialogs, shareSheet, toaster } = services.platform;

  function showNotice(notice: 'noExhibitors' | 'tooLarge' | 'plansReduced') {
    return dialogs.showAlert({
      title: t(`shows.sharing.${notice}.title`),
      message: t(`shows.sharing.${notice}.message`, PACK_LIMITS),
      confirmLabel: t('common.ok'),
    });
  }

  const [sharePack] = useExclusiveAction(async (show: Show) => {
    toaster.showToast(t('shows.sharing.preparing'), 'neutral');
    const result = await exportPack(services, show);
    if (result.status !== 'exported') return showNotice(result.status);
    if (result.planResolution === 'overview') await showNotice('plansReduced');
    return shareSheet.shareFile(result.path, 'application/json');
  });
  return sharePack;
}
