import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Exhibitor } from '../../domain/exhibitor/exhibitor';
import { Card, spacing, Text, type ColorName } from '../../ui';
import { PlanButton } from './PlanButton';

const MAX_LARGE_VALUE_LENGTH = 8;

interface LocationFieldProps {
  label: string;
  value: string;
  color: ColorName;
  isCompact: boolean;
}

function LocationField({ label, value, color, isCompact }: LocationFieldProps) {
  return (
    <View accessible style={styles.field}>
      <Text variant="caption" color="textSecondaryOnInverse">
        {label}
      </Text>
      <Text variant={isCompact ? 'title' : 'largeTitle'} color={color}>
        {value}
      </Text>
    </View>
  );
}

export function BoothCard({ exhibitor }: { exhibitor: Exhibitor }) {
  const { t } = useTranslation();
  const { hallName, boothCode } = exhibitor;
  const booth = boothCode || t('exhibitors.detail.notListed');
  const isCompact = Math.max(hallName?.length ?? 0, booth.length) > MAX_LARGE_VALUE_LENGTH;
  return (
    <Card variant="inverse" style={styles.card}>
      <View style={styles.fields}>
        {hallName ? (
          <LocationField
            isCompact={isCompact}
            label={t('exhibitors.detail.hall')}
            value={hallName}
            color="textOnInverse"
          />
        ) : null}
        <LocationField
          isCompact={isCompact}
          label={t('exhibitors.detail.booth')}
          value={booth}
          color={boothCode ? 'target' : 'textSecondaryOnInverse'}
        />
      </View>
      <PlanButton exhibitor={exhibitor} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  fields: { flexDirection: 'row', gap: spacing.lg },
  field: { flex: 1, gap: spacing.xxs },
});
