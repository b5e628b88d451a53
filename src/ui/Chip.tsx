import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { View } from 'react-native';

import { createThemedStyles } from './createThemedStyles';
import { Icon, type IconComponent } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';
import { radii, spacing } from './tokens';

interface ChipProps extends Omit<PressableProps, 'children'> {
  label: string;
  count?: number | string;
  icon?: IconComponent;
  isSelected?: boolean;
  /** Adds a chevron, for a chip that opens a picker. */
  isDropdown?: boolean;
}

export function Chip({
  label,
  count,
  icon,
  isSelected,
  isDropdown,
  style,
  ...pressableProps
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'surface' : 'textPrimary';
  return (
    <Pressable
      aria-label={count === undefined ? label : `${label} ${count}`}
      // ARIA does not allow aria-selected on a button, but iOS and Android announce this state.
      accessibilityState={{ selected: isSelected }}
      style={[styles.target, isDropdown && styles.shrinkable, style]}
      {...pressableProps}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text
          variant="footnote"
          weight="semibold"
          color={color}
          numberOfLines={1}
          style={styles.shrinkable}
        >
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="footnote" color={isSelected ? 'border' : 'textSecondary'} isTabular>
            {count}
          </Text>
        )}
        {isDropdown && <Icon icon={ChevronDown} size={16} color={color} />}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.full,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.textPrimary, backgroundColor: colors.textPrimary },
  shrinkable: { flexShrink: 1 },
}));
