import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../../ui';

/** The dark, headerless container of the camera and the viewer. */
export function MediaScreen({ children }: { children: ReactNode }) {
  const { top, bottom } = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom + spacing.lg }]}>
      <StatusBar style="light" />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, gap: spacing.md, backgroundColor: colors.mediaBackground },
}));
