import { Image } from 'expo-image';
import { PixelRatio, StyleSheet } from 'react-native';

import type { Rectangle } from '../../domain/plan/viewport';
import { selectVisibleTiles } from '../../domain/plan/viewportTiles';
import type { Hall } from '../../domain/show/hall';
import { useServices } from '../../hooks';

interface PlanTilesProps {
  hall: Hall;
  region: Rectangle;
  scale: number;
  onError?: () => void;
}

/** The overview of the whole plan, under sharper tiles of `region`. */
export function PlanTiles({ hall, region, scale, onError }: PlanTilesProps) {
  const { fileSystem } = useServices().platform;
  return selectVisibleTiles(hall, region, scale * PixelRatio.get()).map((tile) => (
    <Image
      key={tile.fileName}
      aria-hidden
      source={{ uri: fileSystem.getUri(`${hall.planImagePath}/${tile.fileName}`) }}
      contentFit="fill"
      // The layout size is in plan pixels and says nothing about the size on screen.
      allowDownscaling={false}
      // A cache would retain the bitmaps of unmounted tiles.
      cachePolicy="none"
      onError={onError}
      style={[
        styles.tile,
        { left: tile.x, top: tile.y, width: tile.widthPx, height: tile.heightPx },
      ]}
    />
  ));
}

const styles = StyleSheet.create({
  // A plan with transparency is drawn for white paper, in either theme.
  tile: { position: 'absolute', backgroundColor: 'white', pointerEvents: 'none' },
});
