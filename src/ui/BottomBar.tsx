import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from './createThemedStyles';
import { SCREEN_MARGIN, spacing } from './tokens';

interface BottomBarProps extends ViewProps {
  direction?: 'column' | 'row';
  /** `plain` has no fill or border. */
  variant?: 'surface' | 'plain';
}

/** Holds a screen's main actions above the bottom safe-area inset. */
export function BottomBar({
  direction = 'column',
  variant = 'surface',
  style,
  ...viewProps
}: BottomBarProps) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + spacing.sm, spacing.md);
  return (
    <View
      style={[
        styles.bar,
        direction === 'row' && styles.row,
        styles[variant],
        { paddingBottom },
        style,
      ]}
      {...viewProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
  row: { flexDirection: 'row', alignItems: 'center' },
  plain: { paddingTop: spacing.sm },
  surface: {
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
