import { StyleSheet } from 'react-native';

import { selectAccessibleDots, type PlanMarker } from '../../domain/plan/markers';
import type { Rectangle } from '../../domain/plan/viewport';
import { MarkerButton } from './MarkerButton';

const FOCUS_FRAME_SIZE = 16;

interface DotButtonsProps {
  dots: readonly PlanMarker[];
  region: Rectangle;
  scale: number;
  onActivate: (marker: PlanMarker) => void;
}

/** Transparent elements, laid out in plan pixels, through which a screen reader reaches the dots. */
export function DotButtons({ dots, region, scale, onActivate }: DotButtonsProps) {
  const sizePx = FOCUS_FRAME_SIZE / scale;
  return selectAccessibleDots(dots, region).map((dot) => (
    <MarkerButton
      key={dot.id}
      label={dot.label}
      onPress={() => onActivate(dot)}
      style={[
        styles.button,
        {
          left: dot.position.x - sizePx / 2,
          top: dot.position.y - sizePx / 2,
          width: sizePx,
          height: sizePx,
        },
      ]}
    />
  ));
}

const styles = StyleSheet.create({ button: { position: 'absolute' } });
