import { useTranslation } from 'react-i18next';

import { getVisitRecord } from '../../database/visitRecords';
import { getActiveVisit, updateVisit } from '../../database/visits';
import { useExclusiveAction, useServices } from '../../hooks';
import { getCompanyName } from '../../i18n';
import type { Conversation } from '../../services/interpreter/conversation';
import { startQuickVisit } from '../../services/startVisit';

/** After a confirmation, attaches to the active visit or else to a new quick visit in `showId`. */
export function useAttachToVisit(conversation: Conversation, showId: string) {
  const { t } = useTranslation();
  const services = useServices();

  async function startConversationVisit() {
    const visit = await startQuickVisit(services, showId);
    const counterpartLanguage = conversation.state.value.languages.them;
    await updateVisit(services.database, visit.id, { counterpartLanguage });
    return visit;
  }

  return useExclusiveAction(async () => {
    const activeVisit = await getActiveVisit(services.database);
    const record = activeVisit && (await getVisitRecord(services.database, activeVisit.id));
    const isConfirmed = await services.platform.dialogs.requestConfirmation({
      title: record
        ? t('interpreter.attach.title', { companyName: getCompanyName(record, t) })
        : t('interpreter.attach.startTitle'),
      message: t('interpreter.attach.message'),
      confirmLabel: t(record ? 'interpreter.attach.confirm' : 'interpreter.attach.startConfirm'),
      cancelLabel: t('common.cancel'),
    });
    if (!isConfirmed) return;
    const visit = activeVisit ?? (await startConversationVisit());
    await conversation.attachToVisit(visit.id);
  });
}
