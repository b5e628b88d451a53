import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getActiveVisitSummary } from '../../database/activeVisitSummary';
import type { Exhibitor } from '../../domain/exhibitor/exhibitor';
import { useExclusiveAction, useServices } from '../../hooks';
import { finishVisit } from '../../services/finishVisit';
import { startExhibitorVisit } from '../../services/startVisit';

/**
 * Returns `[startVisit, isPending]`. `startVisit` opens the exhibitor's active visit or starts a
 * new one. It asks for confirmation before finishing an active visit to another exhibitor.
 */
export function useStartVisit() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();

  return useExclusiveAction(async (exhibitor: Exhibitor) => {
    const activeVisit = await getActiveVisitSummary(services.database);
    if (activeVisit?.exhibitorId === exhibitor.id) {
      navigation.navigate('Visit', { visitId: activeVisit.id });
      return;
    }
    if (activeVisit) {
      const isConfirmed = await services.platform.dialogs.requestConfirmation({
        title: t('activeVisit.finishPrompt.title'),
        message: t('activeVisit.finishPrompt.message', {
          currentName: activeVisit.exhibitorName ?? t('activeVisit.unnamed'),
        }),
        confirmLabel: t('activeVisit.finishPrompt.confirm'),
        cancelLabel: t('activeVisit.finishPrompt.cancel'),
      });
      if (!isConfirmed) return;
      await finishVisit(services, activeVisit.id);
    }
    const visit = await startExhibitorVisit(services, exhibitor);
    navigation.navigate('Visit', { visitId: visit.id });
  });
}
