import { Fragment, useEffect, useImperativeHandle, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { CameraPreviewProps, PlatformViews } from '../../src/platform/views';
import type { FakeCamera } from './FakeCamera';
import { FakeDatePicker } from './FakeDatePicker';

function createCameraPreview(camera: FakeCamera) {
  return function FakeCameraPreview({ ref, onReady, onQrCode }: CameraPreviewProps) {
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
    useEffect(() => {
      const subscription = camera.qrPayloads.subscribe(onQrCode);
      return () => subscription.unsubscribe();
    }, [onQrCode]);

    return <Image source={{ uri: previewUri }} style={StyleSheet.absoluteFill} />;
  };
}

export function createFakeViews(camera: FakeCamera): PlatformViews {
  return {
    CameraPreview: createCameraPreview(camera),
    DatePicker: FakeDatePicker,
    sheetPresenter: { presentation: 'formSheet', Frame: Fragment, dismissalDurationMs: 0 },
  };
}
