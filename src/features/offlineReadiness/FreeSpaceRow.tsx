import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';

import { useExclusiveAction, useServices } from '../../hooks';
import { formatByteCount } from '../../i18n/formatByteCount';
import { StatusRow } from '../../ui';
import { hasEnoughFreeSpace, RECOMMENDED_FREE_BYTE_COUNT } from './summarizeReadiness';

export function FreeSpaceRow({ freeByteCount }: { freeByteCount: number | null }) {
  const { t } = useTranslation();
  const { dialogs } = useServices().platform;
  const [showInstructions] = useExclusiveAction(() =>
    dialogs.showAlert({
      title: t('offlineReadiness.storage.instructionsTitle'),
      message: t('offlineReadiness.storage.instructions'),
      confirmLabel: t('common.ok'),
    }),
  );

  return (
    <StatusRow
      icon={HardDrive}
      title={
        freeByteCount === null
          ? t('offlineReadiness.storage.unknown')
          : t('offlineReadiness.storage.free', { size: formatByteCount(freeByteCount) })
      }
      subtitle={t('offlineReadiness.storage.recommended', {
        size: formatByteCount(RECOMMENDED_FREE_BYTE_COUNT),
      })}
      status={hasEnoughFreeSpace(freeByteCount) ? 'ready' : 'actionRequired'}
      action={{ label: t('offlineReadiness.storage.action'), onPress: showInstructions }}
    />
  );
}
