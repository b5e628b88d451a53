import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPreviewProps } from '../../platform/views';

const JPEG_QUALITY = 0.9;

export function CameraPreview({ ref, onReady, onQrCode }: CameraPreviewProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      if (!cameraRef.current) throw new Error('takePicture was called on an unmounted camera');
      const picture = await cameraRef.current.takePictureAsync({ quality: JPEG_QUALITY });
      return picture.uri;
    },
  }));

  // `mute` keeps the microphone out of the capture session, so a clip can continue recording.
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      mute
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      // On Android, `data` is ML Kit's display value, which omits most of a vCard.
      onBarcodeScanned={onQrCode && (({ raw, data }) => onQrCode(raw ?? data))}
    />
  );
}
