import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createThemedStyles } from './createThemedStyles';
import { Icon, type IconComponent } from './Icon';
import { radii, spacing } from './tokens';
import { useTheme } from './useTheme';

const HALL_ROWS = [
  ['empty', 'empty', 'visited', 'empty'],
  ['empty', 'target', 'empty', 'empty'],
  ['visited', 'empty', 'empty', 'target'],
] as const;
const PIN_ROWS = [
  ['empty', 'empty', 'empty'],
  ['empty', 'empty', 'empty'],
] as const;
const PIN_PATH = 'M36 86C27 77 4 59 4 36a32 32 0 0 1 64 0c0 23-23 41-32 50Z';

export interface BoothIllustrationProps {
  /** Drawn in a pin above empty booths. Without it, the drawing is a hall with targets. */
  icon?: IconComponent;
  tone?: 'accent' | 'danger';
}

export function BoothIllustration({ icon, tone = 'accent' }: BoothIllustrationProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.illustration, icon && styles.pinClearance]}>
      <View style={styles.grid}>
        {(icon ? PIN_ROWS : HALL_ROWS).map((row, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {row.map((status, columnIndex) => (
              <View key={columnIndex} style={[styles.booth, styles[status]]}>
                {status === 'visited' && <Icon icon={Check} color="success" />}
                {status === 'target' && (
                  <Icon icon={Star} color="textOnTarget" fill="textOnTarget" />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
      {icon && (
        <View style={styles.pin}>
          <Svg width={72} height={90}>
            <Path
              d={PIN_PATH}
              fill={colors[`${tone}Fill`]}
              stroke={colors.background}
              strokeWidth={5}
              strokeLinejoin="round"
            />
          </Svg>
          <View style={styles.pinIcon}>
            <Icon icon={icon} size={28} color="textOnFill" />
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  illustration: { alignItems: 'center', paddingVertical: spacing.md },
  pinClearance: { paddingTop: 56 },
  grid: { gap: spacing.sm, transform: [{ rotate: '-6deg' }] },
  row: { flexDirection: 'row', gap: spacing.sm },
  booth: {
    width: 56,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
  },
  empty: { backgroundColor: colors.border },
  visited: { backgroundColor: colors.successSubtle },
  target: { backgroundColor: colors.target },
  pin: { position: 'absolute', top: 0, alignItems: 'center' },
  pinIcon: { position: 'absolute', top: 22 },
}));
