import { useTranslation } from 'react-i18next';

import { observeExhibitor } from '../../database/exhibitors';
import { createManualExhibitor, updateManualExhibitor } from '../../database/manualExhibitors';
import { useQuery, useServices } from '../../hooks';
import type { ScreenProps } from '../../routes';
import { radii, SheetLayout, Skeleton } from '../../ui';
import { ExhibitorForm } from './ExhibitorForm';

function EditExhibitorForm({ exhibitorId, onClose }: { exhibitorId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { database } = useServices();
  const exhibitor = useQuery(observeExhibitor, exhibitorId);

  if (!exhibitor) {
    return (
      <SheetLayout title={t('exhibitors.edit')} closeLabel={t('common.close')} onClose={onClose}>
        <Skeleton height={480} radius={radii.button} />
      </SheetLayout>
    );
  }

  return (
    <ExhibitorForm
      title={t('exhibitors.edit')}
      submitLabel={t('common.save')}
      initialFields={exhibitor}
      onSubmit={async (details) => {
        await updateManualExhibitor(database, exhibitorId, details);
        onClose();
      }}
    />
  );
}

export function ExhibitorFormSheet({ navigation, route }: ScreenProps<'ExhibitorForm'>) {
  const { t } = useTranslation();
  const { database } = useServices();
  const { params } = route;

  if ('exhibitorId' in params) {
    return <EditExhibitorForm exhibitorId={params.exhibitorId} onClose={navigation.goBack} />;
  }

  return (
    <ExhibitorForm
      title={t('exhibitors.add')}
      submitLabel={t('common.add')}
      initialFields={params}
      onSubmit={async (details) => {
        const exhibitor = await createManualExhibitor(database, params.showId, details);
        navigation.replace('ExhibitorDetail', { exhibitorId: exhibitor.id });
      }}
    />
  );
}
