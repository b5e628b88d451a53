import { StyleSheet, View } from 'react-native';

import { buttonVariants } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';
import { radii, spacing, type ColorName, type ColorPair } from './tokens';
import { useTheme } from './useTheme';

const iconButtonVariants = {
  ...buttonVariants,
  plain: { foreground: 'textPrimary' },
  overlay: { foreground: 'textOnFill', background: 'scrim' },
} satisfies Record<string, ColorPair>;

interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  /** Visible text under the icon, for a toolbar. */
  caption?: string;
  variant?: keyof typeof iconButtonVariants;
  color?: ColorName;
  isIconFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  caption,
  variant = 'plain',
  color,
  isIconFilled,
  style,
  ...pressableProps
}: IconButtonProps) {
  const { colors } = useTheme();
  const { foreground, background }: ColorPair = iconButtonVariants[variant];
  const iconColor = color ?? foreground;
  return (
    <Pressable aria-label={label} style={[styles.button, style]} {...pressableProps}>
      <View style={background && [styles.circle, { backgroundColor: colors[background] }]}>
        <Icon
          icon={icon}
          size={background ? 18 : 24}
          color={iconColor}
          fill={isIconFilled ? iconColor : undefined}
        />
      </View>
      {caption ? (
        <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {caption}
        </Text>
      ) : null}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  circle: { padding: 10, borderRadius: radii.full },
});
