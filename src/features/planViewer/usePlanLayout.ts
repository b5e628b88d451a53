import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import type { PlanLayout, Size } from '../../domain/plan/viewport';
import type { Hall } from '../../domain/show/hall';

/** Measures the view. Until `isMeasured`, the window size is the estimate of its size. */
export function usePlanLayout(
  { widthPx, heightPx }: Pick<Hall, 'widthPx' | 'heightPx'>,
  { top, bottom }: PlanLayout['insets'],
) {
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<Size | null>(null);
  const viewSize = measuredSize ?? windowSize;
  const layout = useMemo<PlanLayout>(
    () => ({ planSize: { width: widthPx, height: heightPx }, viewSize, insets: { top, bottom } }),
    [widthPx, heightPx, viewSize, top, bottom],
  );

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // A hidden screen reports an empty size, which has no valid scale.
    if (width > 0 && height > 0) setMeasuredSize({ width, height });
  }

  return { layout, isMeasured: measuredSize !== null, handleLayout };
}
