import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useExclusiveAction, useServices } from '../../hooks';
import { exportRawData } from '../../services/exportRawData';
import { ListGroup, ListRow, SectionHeader, useTheme } from '../../ui';
import { useDeleteAllData } from './useDeleteAllData';

export function DataSection() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { platform } = useServices();
  const [exportData, isExporting] = useExclusiveAction(() => exportRawData(platform));
  const { confirmDeletion, isDeleting } = useDeleteAllData();
  const isBusy = isExporting || isDeleting;
  const spinner = <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />;

  return (
    <View>
      <SectionHeader title={t('settings.data.title')} />
      <ListGroup>
        <ListRow
          icon={Share}
          title={t('settings.data.exportAction')}
          subtitle={t('settings.data.exportDescription')}
          trailing={isExporting ? spinner : null}
          onPress={isBusy ? undefined : exportData}
        />
        <ListRow
          icon={Trash}
          iconTone="danger"
          title={t('settings.deletion.action')}
          titleColor="danger"
          subtitle={t(isDeleting ? 'settings.deletion.pending' : 'settings.deletion.description')}
          trailing={isDeleting ? spinner : null}
          onPress={isBusy ? undefined : confirmDeletion}
        />
      </ListGroup>
    </View>
  );
}
