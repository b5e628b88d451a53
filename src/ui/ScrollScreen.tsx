import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from './Screen';
import { SCREEN_MARGIN, spacing } from './tokens';

type ScrollScreenProps = ComponentProps<typeof KeyboardAwareScrollView> & {
  /** Fixed above the scrolling content. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard. It applies the bottom safe-area inset. */
  footer?: ReactNode;
};

export function ScrollScreen({
  header,
  footer,
  contentContainerStyle,
  ...scrollViewProps
}: ScrollScreenProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = SCREEN_MARGIN + (footerHeight > 0 ? 0 : insets.bottom);
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={Math.max(footerHeight - insets.bottom, 0) + spacing.xl}
        // A hardware keyboard must be able to scroll content that contains no control.
        tabIndex={0}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
        {...scrollViewProps}
      />
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
