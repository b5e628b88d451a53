import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { PIN_DIAMETER, type PlanMarker } from '../../domain/plan/markers';
import { convertToViewPoint, type Viewport } from '../../domain/plan/viewport';
import { createThemedStyles, Icon, radii, Text } from '../../ui';
import { MarkerButton } from './MarkerButton';

const HALO_WIDTH = 12;

interface PinProps {
  marker: PlanMarker;
  isSelected: boolean;
  zIndex: number;
  liveViewport: SharedValue<Viewport>;
  onActivate: (marker: PlanMarker) => void;
}

function PinSymbol({ marker: { status, orderNumber } }: Pick<PinProps, 'marker'>) {
  if (orderNumber !== undefined) {
    return (
      <Text
        variant={orderNumber < 10 ? 'footnote' : 'caption'}
        weight="bold"
        color="textOnTarget"
        allowFontScaling={false}
      >
        {orderNumber}
      </Text>
    );
  }
  if (status === 'target')
    return <Icon icon={Star} size={14} color="textOnTarget" fill="textOnTarget" />;
  if (status === 'visited')
    return <Icon icon={Check} size={16} color="surface" strokeWidth={3.5} />;
  return <Icon icon={Store} size={14} color="textOnFill" strokeWidth={2.5} />;
}

/** A marker of constant screen size that follows its booth on the UI thread. */
export function Pin({ marker, isSelected, zIndex, liveViewport, onActivate }: PinProps) {
  const styles = useStyles();
  const { position, status, label } = marker;
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = convertToViewPoint(position, liveViewport.get());
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View style={[styles.anchor, { zIndex }, positionStyle]}>
      {isSelected && <View style={[styles.halo, styles[status]]} />}
      <MarkerButton
        label={label}
        isSelected={isSelected}
        onPress={() => onActivate(marker)}
        style={[styles.pin, styles[status]]}
      >
        <PinSymbol marker={marker} />
      </MarkerButton>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  anchor: { position: 'absolute', left: -PIN_DIAMETER / 2, top: -PIN_DIAMETER / 2 },
  halo: {
    position: 'absolute',
    inset: -HALO_WIDTH,
    borderRadius: radii.full,
    opacity: 0.35,
    pointerEvents: 'none',
  },
  pin: {
    width: PIN_DIAMETER,
    height: PIN_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.full,
  },
  default: { backgroundColor: colors.accentFill, borderColor: colors.textOnFill },
  target: { backgroundColor: colors.target, borderColor: colors.textOnTarget },
  visited: { backgroundColor: colors.success, borderColor: colors.surface },
}));
