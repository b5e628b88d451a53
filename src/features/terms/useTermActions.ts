import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { deleteTerm, saveTerm } from '../../database/terms';
import type { Term, TermContent } from '../../domain/terms/visitTerm';
import { useAction, useDeleteConfirmation, useServices } from '../../hooks';
import { formatTerm } from '../../i18n';
import { refreshSummary } from '../../services/refreshSummary';

/** Each action closes the sheet after its write succeeds. */
export function useTermActions(visitId: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const requestDeleteConfirmation = useDeleteConfirmation();
  const updateSummary = useAction(() => refreshSummary(services, visitId));

  function completeEdit() {
    updateSummary();
    if (navigation.isFocused()) navigation.goBack();
  }

  async function saveContent(content: TermContent, original?: Term) {
    await saveTerm(services.database, visitId, content, original);
    services.platform.haptics.playEffect('success');
    // During a visit, the Terms section is usually out of view.
    if (!original) {
      services.platform.toaster.showToast(
        t('terms.added', { term: formatTerm(t, content.value) }),
        'success',
      );
    }
    completeEdit();
  }

  async function confirmDeletion(term: Term) {
    const isConfirmed = await requestDeleteConfirmation({
      title: t('terms.deletion.title', { term: formatTerm(t, term.value) }),
      message: t('terms.deletion.message'),
    });
    if (!isConfirmed) return;
    await deleteTerm(services.database, term);
    completeEdit();
  }

  return { saveContent, confirmDeletion };
}
