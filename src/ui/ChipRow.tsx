import type { Ref } from 'react';
import { ScrollView, StyleSheet, type ViewProps } from 'react-native';

import { SCREEN_MARGIN, spacing } from './tokens';

interface ChipRowProps extends Pick<ViewProps, 'children' | 'style'> {
  ref?: Ref<ScrollView>;
}

/** A horizontally scrolling row of chips. It applies the screen margin itself. */
export function ChipRow({ ref, style, children }: ChipRowProps) {
  return (
    <ScrollView
      ref={ref}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scrollView, style]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
});
