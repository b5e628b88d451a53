import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from './createThemedStyles';
import { Pressable } from './Pressable';
import { radii, spacing } from './tokens';

interface CardProps extends ViewProps {
  /** `inverse` is the screen's one highlight card; `inset` is a panel inside another card. */
  variant?: 'default' | 'inverse' | 'inset';
  onPress?: () => void;
}

export function Card({ variant = 'default', onPress, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];
  return onPress ? (
    <Pressable onPress={onPress} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: spacing.lg, borderRadius: radii.card, borderCurve: 'continuous' },
  default: { backgroundColor: colors.surface },
  inverse: { backgroundColor: colors.surfaceInverse },
  inset: { padding: spacing.md, borderRadius: radii.button, backgroundColor: colors.background },
}));
