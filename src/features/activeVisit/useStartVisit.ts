import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getActiveVisitSummary } from '../../database/activeVisitSummary';
import type { Exhibitor } from '../../domain/exhibitor/exhibitor';
import { useExclusiveAction, useServices } from '../../hooks';
import { finishVisit } from '../../services/finishVisit';
import { startExhibitorVisit, startQuickVisit } from '../../services/startVisit';

/** A show without an exhibitor is the subject of a quick visit. */
type VisitSubject = Exhibitor | { readonly showId: string };

/**
 * Returns `[startVisit, isPending]`. `startVisit` opens the exhibitor's active visit or starts a
 * new one. It asks for confirmation before finishing any other active visit.
 */
export function useStartVisit() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();

  return useExclusiveAction(async (subject: VisitSubject) => {
    const exhibitor = 'id' in subject ? subject : null;
    const activeVisit = await getActiveVisitSummary(services.database);
    if (exhibitor && activeVisit?.exhibitorId === exhibitor.id) {
      navigation.navigate('Visit', { visitId: activeVisit.id });
      return;
    }
    if (activeVisit) {
      const isConfirmed = await services.platform.dialogs.requestConfirmation({
        title: t('activeVisit.finishPrompt.title'),
        message: t('activeVisit.finishPrompt.message', {
          currentName: activeVisit.companyName ?? t('common.unnamedCompany'),
        }),
        confirmLabel: t('activeVisit.finishPrompt.confirm'),
        cancelLabel: t('activeVisit.finishPrompt.cancel'),
      });
      if (!isConfirmed) return;
      await finishVisit(services, activeVisit.id);
    }
    const visit = exhibitor
      ? await startExhibitorVisit(services, exhibitor)
      : await startQuickVisit(services, subject.showId);
    navigation.navigate('Visit', { visitId: visit.id });
  });
}
