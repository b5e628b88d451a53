import { ScrollView, StyleSheet, type ViewProps } from 'react-native';

import { SCREEN_MARGIN, spacing } from './tokens';

/** A horizontally scrolling row of chips. It applies the screen margin itself. */
export function ChipRow({ style, children }: Pick<ViewProps, 'children' | 'style'>) {
  return (
    <ScrollView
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
