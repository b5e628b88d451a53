import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../hooks';
import { measureStorageUsage, type StorageUsage } from '../../services/storageUsage';
import { Banner, radii, SectionHeader, Skeleton } from '../../ui';
import { StorageCard } from './StorageCard';

export function StorageSection() {
  const { t } = useTranslation();
  const { platform } = useServices();
  const [usage, setUsage] = useState<StorageUsage | 'loading' | 'failed'>('loading');

  const loadUsage = useCallback(() => {
    measureStorageUsage({ platform }).then(setUsage, (error: unknown) => {
      platform.logger.logError('Failed to measure storage usage', error);
      setUsage('failed');
    });
  }, [platform]);
  useFocusEffect(loadUsage);

  return (
    <View>
      <SectionHeader title={t('settings.storage.title')} />
      {usage === 'loading' && <Skeleton height={220} radius={radii.card} />}
      {usage === 'failed' && (
        <Banner
          tone="warning"
          message={t('settings.storage.failed')}
          action={{ label: t('common.retry'), onPress: loadUsage }}
        />
      )}
      {typeof usage === 'object' && <StorageCard usage={usage} />}
    </View>
  );
}
