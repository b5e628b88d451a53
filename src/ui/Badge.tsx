import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { radii, spacing, tones, type Tone } from './tokens';
import { useTheme } from './useTheme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', icon, style }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  // The outer row keeps the badge at its content width in both row and column parents.
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.row, styles.badge, { backgroundColor: colors[background] }]}>
        {icon && <Icon icon={icon} size={14} color={foreground} />}
        <Text variant="caption" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  badge: {
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
});
