import { useMemo, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { Photo } from '../../domain/photo/photo';
import { PhotoPage } from '../photos';

const HEIGHT_FRACTION = 0.3;
const HEIGHT_FRACTION_WITH_KEYBOARD = 0.16;

/**
 * The photo at the window's width, in a scrollable and zoomable frame that starts at its centre.
 * It stays above the form, so that each field can be compared with it.
 */
export function CardPicture({ photo }: { photo: Photo }) {
  const { width, height } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const [isZoomed, setIsZoomed] = useState(false);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const aspectRatio = photo.widthPx / photo.heightPx;
  const size = useMemo(() => ({ width, height: width / aspectRatio }), [width, aspectRatio]);
  const heightFraction = isKeyboardVisible ? HEIGHT_FRACTION_WITH_KEYBOARD : HEIGHT_FRACTION;
  const frameHeight = Math.min(size.height, height * heightFraction);

  function scrollToCenter() {
    scrollViewRef.current?.scrollTo({ y: (size.height - frameHeight) / 2, animated: false });
  }

  return (
    <View style={{ height: frameHeight }}>
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        scrollEnabled={!isZoomed}
        onContentSizeChange={scrollToCenter}
      >
        <View style={size}>
          <PhotoPage photo={photo} index={0} size={size} onZoomChange={setIsZoomed} />
        </View>
      </ScrollView>
    </View>
  );
}
