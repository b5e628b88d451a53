import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Exhibitor } from '../../domain/exhibitor/exhibitor';
import { getBoothId } from '../../domain/plan/booths';
import { createThemedStyles, radii, SCREEN_MARGIN, spacing, Text } from '../../ui';
import { ExhibitorRow } from '../exhibitors';

interface OrderRowProps {
  exhibitor: Exhibitor;
  orderNumbers: ReadonlyMap<string, number>;
  onSelect?: (exhibitor: Exhibitor) => void;
}

export function OrderRow({ exhibitor, orderNumbers, onSelect }: OrderRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const orderNumber = orderNumbers.get(getBoothId(exhibitor));
  return (
    <View style={styles.row}>
      {orderNumber !== undefined && (
        <View
          accessible
          aria-label={t('floorPlan.order.stop', { orderNumber })}
          style={styles.number}
        >
          <Text variant="caption" weight="bold" isTabular>
            {orderNumber}
          </Text>
        </View>
      )}
      <View style={styles.exhibitor}>
        <ExhibitorRow exhibitor={exhibitor} onSelect={onSelect} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface },
  number: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: SCREEN_MARGIN,
    marginRight: -spacing.xs,
    paddingHorizontal: spacing.xxs,
    borderWidth: 2,
    borderRadius: radii.full,
    borderColor: colors.textPrimary,
  },
  exhibitor: { flex: 1 },
}));
