import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { Photo } from '../../domain/photo/photo';
import { useTheme } from '../../ui';
import { PhotoPage } from '../photos';

const HEIGHT_FRACTION = 0.3;
const HEIGHT_FRACTION_WITH_KEYBOARD = 0.2;

/** The zoomable picture that stays above the form, so that each field can be compared with it. */
export function CardPicture({ photo }: { photo: Photo }) {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const fraction = isKeyboardVisible ? HEIGHT_FRACTION_WITH_KEYBOARD : HEIGHT_FRACTION;
  const size = useMemo(() => ({ width, height: height * fraction }), [width, height, fraction]);
  return (
    <View style={[size, { backgroundColor: colors.mediaBackground }]}>
      <PhotoPage key={fraction} photo={photo} index={0} size={size} />
    </View>
  );
}
