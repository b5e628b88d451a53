import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { radii, spacing, tones, type ColorName, type Tone } from './tokens';
import { useTheme } from './useTheme';

interface ListRowProps extends ViewProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Drawn in a circle of `iconTone`. */
  icon?: IconComponent;
  iconTone?: Tone;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`; null omits it. */
  trailing?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
}

/** `children` render under the subtitle. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  iconTone = 'accent',
  leading,
  onPress,
  onLongPress,
  trailing = onPress && <Icon icon={ChevronRight} color="textSecondary" />,
  children,
  style,
  ...viewProps
}: ListRowProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[iconTone];
  const content = (
    <>
      {icon && (
        <View style={[styles.iconCircle, { backgroundColor: colors[background] }]}>
          <Icon icon={icon} color={foreground} />
        </View>
      )}
      {leading}
      <View style={styles.text}>
        <Text variant="headline" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="footnote" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <Pressable
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.row, style]}
      {...viewProps}
    >
      {content}
    </Pressable>
  ) : (
    <View style={[styles.row, style]} {...viewProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  iconCircle: { padding: spacing.sm, borderRadius: radii.full },
  text: { flex: 1, gap: spacing.xxs },
});
