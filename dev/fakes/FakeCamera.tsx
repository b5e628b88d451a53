import { useEffect, useImperativeHandle, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { PICTURE_URIS } from './cameraPictures';
import { ControllableFake } from './ControllableFake';
import { cycleItems } from './cycleItems';
import type { CameraHandle, CameraPreviewProps } from '../../src/platform/views';

/** Yields the booth, card and product pictures in rotation. */
export class FakeCamera extends ControllableFake<Error> implements CameraHandle {
  private readonly pictureUris = cycleItems([
    PICTURE_URIS.booth,
    PICTURE_URIS.card,
    PICTURE_URIS.product,
  ]);
  nextPictureUri = this.pictureUris.next().value;

  async takePicture(): Promise<string> {
    await this.simulateCall();
    const pictureUri = this.nextPictureUri;
    this.nextPictureUri = this.pictureUris.next().value;
    return pictureUri;
  }
}

export function createCameraPreview(camera: FakeCamera) {
  return function FakeCameraPreview({ ref, onReady }: CameraPreviewProps) {
    const [previewUri, setPreviewUri] = useState(camera.nextPictureUri);

    useImperativeHandle(ref, () => ({
      async takePicture() {
        const pictureUri = await camera.takePicture();
        setPreviewUri(camera.nextPictureUri);
        return pictureUri;
      },
    }));
    useEffect(() => {
      onReady();
    }, [onReady]);

    return <Image source={{ uri: previewUri }} style={StyleSheet.absoluteFill} />;
  };
}
