import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, Skeleton, spacing } from '../../ui';
import { rowStyles } from './rowStyles';

export function ExhibitorSkeleton({ rowCount }: { rowCount: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={rowStyles.row}>
          <View style={rowStyles.content}>
            <Skeleton width={60} height={48} radius={radii.badge} />
            <View style={[rowStyles.text, { gap: spacing.sm }]}>
              <Skeleton width={index % 2 === 0 ? '70%' : '55%'} height={16} />
              <Skeleton width="40%" height={12} />
            </View>
          </View>
        </View>
      ))}
    </View>
  );
}
