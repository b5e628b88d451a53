import Maximize from 'lucide-react-native/icons/maximize-2';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, IconButton, MIN_TOUCH_SIZE, radii, shadows, spacing } from '../../ui';

/** Height of the plan's top edge that the controls cover. */
export const CONTROLS_HEIGHT = spacing.sm + MIN_TOUCH_SIZE;

interface PlanControlsProps {
  isOrderVisible: boolean;
  /** Omit it to hide the walking-order toggle. */
  onOrderToggle?: () => void;
  onFit: () => void;
}

export function PlanControls({ isOrderVisible, onOrderToggle, onFit }: PlanControlsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.controls}>
      {onOrderToggle && (
        <IconButton
          icon={Route}
          role="switch"
          aria-checked={isOrderVisible}
          label={t('floorPlan.order.title')}
          color={isOrderVisible ? 'textOnFill' : 'textPrimary'}
          onPress={onOrderToggle}
          style={[styles.button, isOrderVisible && styles.checked]}
        />
      )}
      <IconButton
        icon={Maximize}
        label={t('floorPlan.fit')}
        onPress={onFit}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  controls: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.md,
    flexDirection: 'row',
    gap: spacing.sm,
  },
  button: {
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  checked: { backgroundColor: colors.accentFill },
}));
