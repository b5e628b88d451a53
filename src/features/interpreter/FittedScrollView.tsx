import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { type ColorName, spacing, useTheme } from '../../ui';

const LARGEST_TYPE_SCALE = { primary: 'largeTitle', secondary: 'title', gap: spacing.md } as const;
const TYPE_SCALES = [
  LARGEST_TYPE_SCALE,
  { primary: 'title', secondary: 'headline', gap: spacing.sm },
  { primary: 'headline', secondary: 'footnote', gap: spacing.xs },
] as const;

export type TypeScale = (typeof TYPE_SCALES)[number];

interface FittedScrollViewProps {
  /** Of the line that marks the bottom edge when the content overflows at the smallest scale. */
  dividerColor: ColorName;
  renderContent: (typeScale: TypeScale) => ReactNode;
}

/** Reduces the type scale until the content fits. Change `key` to start again from the largest. */
export function FittedScrollView({ dividerColor, renderContent }: FittedScrollViewProps) {
  const { colors } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const heightsRef = useRef({ viewport: 0, content: 0 });
  const [typeScale, setTypeScale] = useState<TypeScale>(LARGEST_TYPE_SCALE);
  const [isOverflowing, setIsOverflowing] = useState(false);

  function updateHeights(changes: { viewport: number } | { content: number }) {
    const heights = Object.assign(heightsRef.current, changes);
    // The viewport height is 0 before the first layout and while the screen is hidden.
    if (heights.viewport === 0 || heights.content <= heights.viewport) return;
    const smallerScale = TYPE_SCALES[TYPE_SCALES.indexOf(typeScale) + 1];
    if (smallerScale) {
      heights.content = 0;
      setTypeScale(smallerScale);
    } else {
      setIsOverflowing(true);
      scrollViewRef.current?.flashScrollIndicators();
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      persistentScrollbar
      alwaysBounceVertical={false}
      tabIndex={isOverflowing ? 0 : undefined}
      onLayout={({ nativeEvent }) => updateHeights({ viewport: nativeEvent.layout.height })}
      onContentSizeChange={(_, height) => updateHeights({ content: height })}
      style={isOverflowing && [styles.divider, { borderBottomColor: colors[dividerColor] }]}
      contentContainerStyle={[styles.content, { gap: typeScale.gap }]}
    >
      {renderContent(typeScale)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.xs },
  divider: { borderBottomWidth: 1 },
});
