import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from './createThemedStyles';

interface ScreenProps extends ViewProps {
  footer?: ReactNode;
}

/** A container for content that scrolls itself and applies its own bottom safe-area inset. */
export function Screen({ footer, children, style, ...viewProps }: ScreenProps) {
  const styles = useStyles();
  return (
    <View style={[styles.screen, style]} {...viewProps}>
      <View style={styles.content}>{children}</View>
      {footer}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));
