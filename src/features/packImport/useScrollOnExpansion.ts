import { type ComponentRef, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** More than one field or error message adds, and less than an inline calendar does. */
const MIN_EXPANSION_HEIGHT = 200;

/** Scrolls a section to the top when it expands, so that its new content is not under the footer. */
export function useScrollOnExpansion() {
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const previousHeightRef = useRef(Infinity);

  function handleSectionLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height - previousHeightRef.current > MIN_EXPANSION_HEIGHT) {
      scrollViewRef.current?.scrollTo({ y: layout.y });
    }
    previousHeightRef.current = layout.height;
  }

  return { scrollViewRef, handleSectionLayout };
}
