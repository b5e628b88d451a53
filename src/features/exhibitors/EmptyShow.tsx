import Import from 'lucide-react-native/icons/import';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { observeShow } from '../../database/shows';
import { useQuery } from '../../hooks';
import { EmptyState } from '../../ui';
import { ImportProgress, useImportPack } from '../packImport';

export function EmptyShow({ showId }: { showId: string }) {
  const { t } = useTranslation();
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
      <View style={styles.progress}>
        <ImportProgress />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ progress: { alignSelf: 'stretch' } });
