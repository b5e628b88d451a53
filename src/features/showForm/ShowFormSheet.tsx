import { useTranslation } from 'react-i18next';

import { createShow, observeShow } from '../../database/shows';
import { buildNewShow, type ShowDetails } from '../../domain/show/showDetails';
import { useQuery, useServices } from '../../hooks';
import type { ScreenProps } from '../../routes';
import { saveShowDetails } from '../../services/saveShowDetails';
import { radii, SheetLayout, Skeleton } from '../../ui';
import { ShowDetailsForm } from './ShowDetailsForm';

function EditShowForm({ showId, onClose }: { showId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const services = useServices();
  const show = useQuery(observeShow, showId);
  const title = t('shows.menu.edit');

  async function saveChanges(details: ShowDetails) {
    await saveShowDetails(services, showId, details);
    onClose();
  }

  return show ? (
    <ShowDetailsForm
      title={title}
      submitLabel={t('common.save')}
      initialValues={show}
      onSubmit={saveChanges}
    />
  ) : (
    <SheetLayout title={title} closeLabel={t('common.close')} onClose={onClose}>
      <Skeleton height={388} radius={radii.button} />
    </SheetLayout>
  );
}

export function ShowFormSheet({ navigation, route }: ScreenProps<'ShowForm'>) {
  const { t } = useTranslation();
  const { database, platform } = useServices();
  const { showId } = route.params;

  async function createEmptyShow(details: ShowDetails) {
    const show = await createShow(database, buildNewShow(details, platform.clock.getTimestamp()));
    navigation.replace('ShowHome', { showId: show.id });
  }

  return showId ? (
    <EditShowForm showId={showId} onClose={() => navigation.goBack()} />
  ) : (
    <ShowDetailsForm
      title={t('shows.form.createTitle')}
      submitLabel={t('shows.form.create')}
      onSubmit={createEmptyShow}
    />
  );
}
