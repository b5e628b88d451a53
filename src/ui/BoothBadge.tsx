import Store from 'lucide-react-native/icons/store';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { abbreviateBoothCode } from './abbreviateBoothCode';
import { Icon } from './Icon';
import { Text } from './Text';
import { radii, spacing, tones } from './tokens';
import { useTheme } from './useTheme';

const STATUS_TONES = { default: tones.neutral, target: tones.target, visited: tones.success };
const BADGE_WIDTH = 60;
const MAX_FONT_SCALE = 1.5;
const MAX_FULL_SIZE_CODE_LENGTH = 5;

type BoothStatus = keyof typeof STATUS_TONES;

interface BoothBadgeProps {
  hall?: string | null;
  booth?: string | null;
  status?: BoothStatus;
}

/** A hall name above a booth code. The width is fixed so that the names in a list align. */
export function BoothBadge({ hall, booth, status = 'default' }: BoothBadgeProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { foreground, background } = STATUS_TONES[status];
  const width = BADGE_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  const code = abbreviateBoothCode(booth ?? '');
  const isLongCode = code.length > MAX_FULL_SIZE_CODE_LENGTH;
  return (
    <View style={[styles.badge, { width, backgroundColor: colors[background] }]}>
      {hall ? (
        <Text
          variant="caption"
          color={foreground}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.line, styles.smallText]}
        >
          {hall}
        </Text>
      ) : null}
      {code ? (
        <Text
          weight="bold"
          color={status === 'default' ? 'textPrimary' : foreground}
          numberOfLines={isLongCode ? 2 : 1}
          adjustsFontSizeToFit={!isLongCode}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.line, isLongCode ? styles.smallText : styles.code]}
        >
          {code}
        </Text>
      ) : (
        <Icon icon={Store} size={18} color={foreground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    borderCurve: 'continuous',
  },
  line: { alignSelf: 'stretch', textAlign: 'center', letterSpacing: -0.2 },
  code: { fontSize: 15, lineHeight: 19 },
  smallText: { fontSize: 11, lineHeight: 13 },
});
