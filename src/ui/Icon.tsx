import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorName } from './tokens';
import { useTheme } from './useTheme';

/** Import each icon from `lucide-react-native/icons/<name>`; the package root bundles them all. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
  strokeWidth?: number;
}

/** A decorative icon. The surrounding control or text carries the accessible name. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'textPrimary',
  fill,
  strokeWidth = 2,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={fill ? colors[fill] : 'none'}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}
