import { useTranslation } from 'react-i18next';

import { observeActiveVisitSummary } from '../../database/activeVisitSummary';
import type { Exhibitor } from '../../domain/exhibitor/exhibitor';
import { useQuery } from '../../hooks';
import { BottomBar, Button } from '../../ui';
import { ActiveVisitBar } from './ActiveVisitBar';
import { useStartVisit } from './useStartVisit';

/** A screen footer with Start visit. While a visit is active, resuming it is the primary action. */
export function StartVisitBar({ exhibitor }: { exhibitor: Exhibitor }) {
  const { t } = useTranslation();
  const activeVisit = useQuery(observeActiveVisitSummary);
  const [startVisit, isPending] = useStartVisit();
  return (
    <BottomBar>
      {activeVisit?.exhibitorId !== exhibitor.id && (
        <Button
          label={t('activeVisit.start')}
          variant={activeVisit ? 'secondary' : 'primary'}
          isLoading={isPending}
          onPress={() => startVisit(exhibitor)}
        />
      )}
      <ActiveVisitBar isEmbedded />
    </BottomBar>
  );
}
