import Info from 'lucide-react-native/icons/info';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks';
import type { ScreenProps } from '../../routes';
import { ListGroup, ListRow, ScrollScreen } from '../../ui';
import { ActiveVisitBar } from '../activeVisit';
import { BackupSection } from '../backup';
import { ModelList } from '../languageModels';
import { CloudSummarySection } from './CloudSummarySection';
import { DataSection } from './DataSection';
import { PreferenceRows } from './PreferenceRows';
import { StorageSection } from './StorageSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const version = useServices().platform.device.getAppVersion();

  useLayoutEffect(() => navigation.setOptions({ title: t('settings.title') }), [navigation, t]);

  return (
    <ScrollScreen footer={<ActiveVisitBar />}>
      <PreferenceRows />
      <BackupSection />
      <ModelList />
      <CloudSummarySection />
      <StorageSection />
      <DataSection />
      <ListGroup>
        <ListRow
          icon={Info}
          iconTone="neutral"
          title={t('settings.about.title')}
          subtitle={t('settings.about.version', { version })}
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
    </ScrollScreen>
  );
}
