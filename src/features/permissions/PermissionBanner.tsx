import CameraOff from 'lucide-react-native/icons/camera-off';
import CaptionsOff from 'lucide-react-native/icons/captions-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';

import { useAction, useServices } from '../../hooks';
import type { PermissionKind } from '../../platform/Permissions';
import { Banner } from '../../ui';

const PERMISSION_ICONS = { microphone: MicOff, camera: CameraOff, speech: CaptionsOff };

/** Explains a denied permission and links to the system settings. */
export function PermissionBanner({ kind }: { kind: PermissionKind }) {
  const { t } = useTranslation();
  const { permissions } = useServices().platform;
  const openSettings = useAction(() => permissions.openSystemSettings());
  return (
    <Banner
      tone="warning"
      icon={PERMISSION_ICONS[kind]}
      title={t(`permissions.${kind}.title`)}
      message={t(`permissions.${kind}.message`)}
      action={{ label: t('permissions.openSettings'), onPress: openSettings }}
    />
  );
}
