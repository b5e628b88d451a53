import { useNavigation } from '@react-navigation/native';
import Import from 'lucide-react-native/icons/import';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import { observeShow } from '../../database/shows';
import { useQuery } from '../../hooks';
import { Button, EmptyState } from '../../ui';
import { useImportPack } from '../packImport';

export function EmptyShow({ showId }: { showId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const show = useQuery(observeShow, showId);
  const startImport = useImportPack();
  if (!show) return null;

  return (
    <EmptyState
      icon={Store}
      title={t('exhibitors.empty.all.title')}
      message={t('exhibitors.empty.all.message')}
      action={{ label: t('shows.menu.import'), icon: Import, onPress: () => startImport(show) }}
    >
      <Button
        label={t('exhibitors.addManually')}
        variant="plain"
        onPress={() => navigation.navigate('ExhibitorForm', { showId })}
      />
    </EmptyState>
  );
}
