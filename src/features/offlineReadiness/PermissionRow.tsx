import Camera from 'lucide-react-native/icons/camera';
import Captions from 'lucide-react-native/icons/captions';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';

import { useExclusiveAction, useServices } from '../../hooks';
import type { PermissionKind } from '../../platform/Permissions';
import { StatusRow } from '../../ui';
import type { usePermission } from '../permissions';

const PERMISSION_ICONS = { microphone: Mic, camera: Camera, speech: Captions };

interface PermissionRowProps extends ReturnType<typeof usePermission> {
  kind: PermissionKind;
}

export function PermissionRow({ kind, status, requestPermission }: PermissionRowProps) {
  const { t } = useTranslation();
  const { permissions } = useServices().platform;
  const [grantPermission] = useExclusiveAction(() =>
    status === 'denied' ? permissions.openSystemSettings() : requestPermission(),
  );
  const title = t(`offlineReadiness.permissions.kinds.${kind}`);
  const label = t(`offlineReadiness.permissions.${status === 'denied' ? 'openSettings' : 'allow'}`);

  return (
    <StatusRow
      icon={PERMISSION_ICONS[kind]}
      title={title}
      subtitle={t(`offlineReadiness.permissions.statuses.${status ?? 'undetermined'}`)}
      status={status === 'granted' ? 'ready' : 'actionRequired'}
      action={{ label, 'aria-label': `${label}, ${title}`, onPress: grantPermission }}
    />
  );
}
