import { useIsFocused } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { parseQrPayload } from '../../domain/contact/parseQrPayload';
import type { PhotoKind } from '../../domain/photo/photo';
import { useAction, useExclusiveAction, useServices } from '../../hooks';
import type { CameraHandle } from '../../platform/views';
import type { ScreenProps } from '../../routes';
import { saveQrCode } from '../../services/saveQrCode';
import {
  createThemedStyles,
  IconButton,
  Pressable,
  radii,
  SCREEN_MARGIN,
  spacing,
  Text,
} from '../../ui';
import { PermissionBanner, usePermission } from '../permissions';
import { LatestPhoto } from './LatestPhoto';
import { MediaScreen } from './MediaScreen';
import { PhotoKindSelector } from './PhotoKindSelector';
import { QrCodePrompt } from './QrCodePrompt';
import { RecordingBadge } from './RecordingBadge';
import { useDetectedQrCode } from './useDetectedQrCode';
import { useSavePhotos } from './useSavePhotos';

/** Prompts on mount. `isRefused` also covers a refusal after which Android may prompt again. */
function useCameraAccess() {
  const { status, requestPermission } = usePermission('camera');
  const [hasPrompted, setHasPrompted] = useState(false);
  const promptUser = useAction(() => requestPermission().finally(() => setHasPrompted(true)));
  useEffect(promptUser, [promptUser]);
  return { isGranted: status === 'granted', isRefused: hasPrompted && status !== 'granted' };
}

/** Stays open after each picture, so that a further photo takes one tap. */
export function CameraScreen({ navigation, route }: ScreenProps<'Camera'>) {
  const { visitId } = route.params;
  const { t } = useTranslation();
  const services = useServices();
  const { haptics, toaster, views } = services.platform;
  const isFocused = useIsFocused();
  const styles = useStyles();
  const cameraRef = useRef<CameraHandle>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [kind, setKind] = useState<PhotoKind>(route.params.kind ?? 'booth');
  const { isGranted, isRefused } = useCameraAccess();
  const { savePhotos, importPhotos, isImporting } = useSavePhotos(visitId, kind);
  const { qrPayload, reportQrCode, dismissQrCode, isInView } = useDetectedQrCode();

  // The preview unmounts while the viewer covers it, which releases the camera.
  useEffect(() => navigation.addListener('blur', () => setIsCameraReady(false)), [navigation]);

  const [takePhoto, isCapturing] = useExclusiveAction(async () => {
    if (!cameraRef.current) return;
    haptics.playEffect('selection');
    const sourceUri = await cameraRef.current.takePicture();
    // The shutter is available again while the picture is downscaled and saved.
    void savePhotos([sourceUri]);
  });

  const [saveCode, isSavingCode] = useExclusiveAction(async () => {
    const camera = cameraRef.current;
    if (!camera || qrPayload === null) return;
    // A WeChat code is saved as a picture, which must contain it.
    if (parseQrPayload(qrPayload).kind === 'wechat' && !isInView(qrPayload)) {
      toaster.showToast(t('contacts.qr.outOfView'), 'neutral');
      return;
    }
    await saveQrCode(services, { visitId, qrPayload, camera });
    haptics.playEffect('success');
  });
  const isBusy = isCapturing || isSavingCode;

  return (
    <MediaScreen>
      <View style={styles.preview}>
        {isGranted && isFocused && (
          <views.CameraPreview
            ref={cameraRef}
            onReady={() => setIsCameraReady(true)}
            onQrCode={reportQrCode}
          />
        )}
        {isRefused && (
          <View style={styles.refusal}>
            <PermissionBanner kind="camera" />
          </View>
        )}
        {qrPayload !== null && (
          <QrCodePrompt
            visitId={visitId}
            qrPayload={qrPayload}
            disabled={isBusy}
            onSave={saveCode}
            onDismiss={dismissQrCode}
          />
        )}
        <LatestPhoto visitId={visitId} disabled={isBusy} />
        <RecordingBadge />
      </View>
      <PhotoKindSelector value={kind} onChange={setKind} />
      <View style={styles.controls}>
        <IconButton
          icon={Images}
          label={t('photos.addFromGallery')}
          color="textOnInverse"
          disabled={isImporting}
          onPress={importPhotos}
          style={styles.sideControl}
        />
        <Pressable
          aria-label={t('photos.takePhoto')}
          disabled={!isGranted || !isCameraReady || isBusy}
          onPress={takePhoto}
          style={styles.shutter}
        >
          <View style={styles.shutterFill} />
        </Pressable>
        <Pressable onPress={() => navigation.goBack()} style={styles.sideControl}>
          <Text variant="headline" color="textOnInverse">
            {t('common.done')}
          </Text>
        </Pressable>
      </View>
    </MediaScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceInverse,
  },
  refusal: { flex: 1, justifyContent: 'center', padding: SCREEN_MARGIN },
  controls: { flexDirection: 'row', gap: spacing.xl, paddingHorizontal: SCREEN_MARGIN },
  sideControl: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  shutter: {
    padding: spacing.xs,
    borderWidth: 4,
    borderRadius: radii.full,
    borderColor: colors.textOnInverse,
  },
  shutterFill: {
    width: 60,
    height: 60,
    borderRadius: radii.full,
    backgroundColor: colors.textOnInverse,
  },
}));
