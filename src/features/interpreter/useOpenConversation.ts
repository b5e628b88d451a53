import { useEffect } from 'react';

import { observeSettings } from '../../database/settings';
import { observeShow } from '../../database/shows';
import { observeVisit } from '../../database/visits';
import { useObservableValue, useQuery, useServices } from '../../hooks';
import { useInterfaceLanguage } from '../../i18n';
import type { Conversation } from '../../services/interpreter/conversation';

/** Keeps a conversation open while the component is mounted. Null until its languages load. */
export function useOpenConversation(showId: string, visitId = ''): Conversation | null {
  const { interpreter } = useServices();
  const userLanguage = useInterfaceLanguage();
  const visit = useQuery(observeVisit, visitId);
  const show = useQuery(observeShow, showId);
  const settings = useQuery(observeSettings);
  const isLoading = visit === undefined || show === undefined;
  const attachedVisitId = visit?.id ?? null;
  const counterpartLanguage =
    visit?.counterpartLanguage ?? show?.counterpartLanguage ?? settings?.defaultCounterpartLanguage;

  useEffect(() => {
    if (isLoading || !counterpartLanguage) return undefined;
    interpreter.openConversation({
      languages: { me: userLanguage, them: counterpartLanguage },
      visitId: attachedVisitId,
    });
    return () => void interpreter.closeConversation();
  }, [interpreter, isLoading, userLanguage, counterpartLanguage, attachedVisitId]);

  return useObservableValue(interpreter.conversation);
}
