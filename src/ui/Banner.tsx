import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { radii, spacing, tones } from './tokens';
import { useTheme } from './useTheme';

const TONE_ICONS = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface BannerAction {
  label: string;
  onPress: () => void;
}

interface BannerProps extends Pick<ViewProps, 'style'> {
  tone?: keyof typeof TONE_ICONS;
  icon?: IconComponent;
  title?: string;
  message: string;
  action?: BannerAction;
  secondaryAction?: BannerAction;
}

export function Banner({
  tone = 'accent',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
  secondaryAction,
  style,
}: BannerProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const actions = [action, secondaryAction].filter((item) => item !== undefined);
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon icon={icon} color={foreground} />
      <View style={styles.content}>
        <View
          accessible
          role={tone === 'danger' || tone === 'warning' ? 'alert' : 'status'}
          aria-live="polite"
          style={styles.text}
        >
          {title ? <Text weight="semibold">{title}</Text> : null}
          <Text variant="footnote">{message}</Text>
        </View>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((item) => (
              <Pressable key={item.label} onPress={() => item.onPress()} style={styles.action}>
                <Text weight={item === action ? 'semibold' : 'regular'} color={foreground}>
                  {item.label}
                </Text>
              </Pressable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.button,
  },
  content: { flex: 1 },
  text: { gap: spacing.xxs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginBottom: -spacing.sm,
  },
  action: { maxWidth: '100%', justifyContent: 'center' },
});
