import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';
import { radii, spacing, tones, type ColorPair } from './tokens';
import { useTheme } from './useTheme';

export const buttonVariants = {
  primary: { foreground: 'textOnFill', background: 'accentFill' },
  secondary: tones.accent,
  neutral: { foreground: 'textPrimary', background: 'surfaceMuted' },
  danger: { foreground: 'textOnFill', background: 'dangerFill' },
  dangerSubtle: tones.danger,
  inverse: { foreground: 'surfaceInverse', background: 'textOnInverse' },
  plain: { foreground: 'accent' },
} satisfies Record<string, ColorPair>;

export interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  variant?: keyof typeof buttonVariants;
  size?: 'large' | 'small';
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  isIconFilled?: boolean;
  /** Replaces `icon` with a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  isIconFilled,
  isLoading = false,
  disabled,
  style,
  ...pressableProps
}: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, background }: ColorPair = buttonVariants[variant];
  return (
    <Pressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        style,
      ]}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && (
        <Icon icon={icon} color={foreground} fill={isIconFilled ? foreground : undefined} />
      )}
      <Text
        variant={size === 'large' ? 'headline' : 'body'}
        weight="semibold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={18} color={foreground} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderCurve: 'continuous',
  },
  large: { minHeight: 52, paddingHorizontal: spacing.lg },
  small: { paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
