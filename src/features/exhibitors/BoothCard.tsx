import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Exhibitor } from '../../domain/exhibitor/exhibitor';
import { Card, spacing, Text, type ColorName } from '../../ui';

const MAX_LARGE_VALUE_LENGTH = 8;

interface LocationFieldProps {
  label: string;
  value: string;
  color: ColorName;
}

function LocationField({ label, value, color }: LocationFieldProps) {
  return (
    <View accessible style={styles.field}>
      <Text variant="caption" color="textSecondaryOnInverse">
        {label}
      </Text>
      <Text variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'title' : 'largeTitle'} color={color}>
        {value}
      </Text>
    </View>
  );
}

export function BoothCard({ exhibitor }: { exhibitor: Exhibitor }) {
  const { t } = useTranslation();
  const { hallName, boothCode } = exhibitor;
  return (
    <Card variant="inverse" style={styles.card}>
      {hallName ? (
        <LocationField label={t('exhibitors.detail.hall')} value={hallName} color="textOnInverse" />
      ) : null}
      <LocationField
        label={t('exhibitors.detail.booth')}
        value={boothCode || t('exhibitors.detail.notListed')}
        color={boothCode ? 'target' : 'textSecondaryOnInverse'}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.lg },
  field: { flex: 1, gap: spacing.xxs },
});
