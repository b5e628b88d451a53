import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks';
import { Banner } from '../../ui';

const LOW_STORAGE_BYTE_COUNT = 500_000_000;

/** Rechecks the free space when `mediaCount` changes and when the app returns to the foreground. */
export function LowStorageBanner({ mediaCount }: { mediaCount: number }) {
  const { t } = useTranslation();
  const { platform } = useServices();
  const [isStorageLow, setIsStorageLow] = useState(false);

  useEffect(() => {
    function checkFreeSpace() {
      platform.fileSystem.getFreeByteCount().then(
        (freeByteCount) => setIsStorageLow(freeByteCount < LOW_STORAGE_BYTE_COUNT),
        (error: unknown) => platform.logger.logError('Failed to read the free byte count', error),
      );
    }
    checkFreeSpace();
    return platform.appLifecycle.addListener(checkFreeSpace);
  }, [platform, mediaCount]);

  if (!isStorageLow) return null;
  return (
    <Banner
      tone="warning"
      title={t('visit.lowStorage.title')}
      message={t('visit.lowStorage.message')}
    />
  );
}
