import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupScope } from '../../domain/backup/backup';
import { useServices } from '../../hooks';
import { formatByteCount } from '../../i18n/formatByteCount';
import { estimateBackupByteCount } from '../../services/backup/createBackup';
import { Icon, ListRow, Skeleton, Text } from '../../ui';

function EstimatedSize({ showId, includesAudio }: BackupScope) {
  const services = useServices();
  const [byteCount, setByteCount] = useState<number | 'loading' | 'failed'>('loading');

  useEffect(() => {
    estimateBackupByteCount(services, { showId, includesAudio }).then(
      setByteCount,
      (error: unknown) => {
        services.platform.logger.logError('Failed to estimate the backup size', error);
        setByteCount('failed');
      },
    );
  }, [services, showId, includesAudio]);

  if (byteCount === 'loading') return <Skeleton width={48} />;
  if (byteCount === 'failed') return null;
  return (
    <Text variant="footnote" weight="semibold" isTabular>
      {formatByteCount(byteCount)}
    </Text>
  );
}

interface AudioOptionRowProps extends BackupScope {
  isSelected: boolean;
  onSelect: () => void;
}

export function AudioOptionRow({ isSelected, onSelect, ...scope }: AudioOptionRowProps) {
  const { t } = useTranslation();
  const kind = scope.includesAudio ? 'full' : 'small';
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      leading={
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          size={24}
          color={isSelected ? 'accent' : 'textSecondary'}
        />
      }
      title={t(`backup.create.${kind}.title`)}
      subtitle={t(`backup.create.${kind}.description`)}
      trailing={<EstimatedSize {...scope} />}
      onPress={onSelect}
    />
  );
}
