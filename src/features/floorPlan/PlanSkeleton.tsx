import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii, Screen, SCREEN_MARGIN, Skeleton } from '../../ui';

export function PlanSkeleton() {
  const { t } = useTranslation();
  return (
    <Screen accessible role="progressbar" aria-label={t('common.loading')} style={styles.screen}>
      <Skeleton height={360} radius={radii.card} />
    </Screen>
  );
}

const styles = StyleSheet.create({ screen: { padding: SCREEN_MARGIN } });
