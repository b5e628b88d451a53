import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { countVisitContents } from '../../database/showContents';
import { useDeleteConfirmation, useServices } from '../../hooks';
import { formatDeletedContents } from '../../i18n';
import { deleteVisit } from '../../services/deleteVisit';

/** Returns a function that, after a confirmation, closes the screen and deletes the visit. */
export function useVisitDeletion(visitId: string, companyName: string): () => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const confirmDeletion = useDeleteConfirmation();

  return async () => {
    const counts = await countVisitContents(services.database, [visitId]);
    const warning =
      formatDeletedContents(t, { ...counts, visitCount: 0 }) ?? t('visit.deletion.irreversible');
    const isConfirmed = await confirmDeletion({
      title: t('visit.deletion.title', { companyName }),
      message: `${t('visit.deletion.message')} ${warning}`,
    });
    if (!isConfirmed) return;
    // Closing first prevents the screen from rendering its deleted state.
    navigation.goBack();
    await deleteVisit(services, visitId);
    services.platform.toaster.showToast(t('visit.deletion.done'), 'neutral');
  };
}
