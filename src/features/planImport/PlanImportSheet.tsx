import { useTranslation } from 'react-i18next';

import { observeShowHalls } from '../../database/halls';
import { useQuery } from '../../hooks';
import type { ScreenProps } from '../../routes';
import { radii, SheetLayout, Skeleton } from '../../ui';
import { PlanImportForm } from './PlanImportForm';

export function PlanImportSheet({ navigation, route }: ScreenProps<'PlanImport'>) {
  const { t } = useTranslation();
  const { showId, hallId } = route.params;
  const halls = useQuery(observeShowHalls, showId);

  if (!halls) {
    return (
      <SheetLayout
        title={t('planImport.addTitle')}
        closeLabel={t('common.close')}
        onClose={navigation.goBack}
      >
        <Skeleton height={280} radius={radii.button} />
      </SheetLayout>
    );
  }

  const initialHallId = hallId ?? halls.find((hall) => !hall.planImagePath)?.id ?? null;
  return <PlanImportForm showId={showId} halls={halls} initialHallId={initialHallId} />;
}
