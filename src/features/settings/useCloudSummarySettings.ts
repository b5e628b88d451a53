import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { updateSettings } from '../../database/settings';
import { type BackendUrlErrorCode, parseBackendUrl } from '../../domain/settings/parseBackendUrl';
import { useAction, useExclusiveAction, useServices } from '../../hooks';

const DISABLED_SETTINGS = { isCloudSummaryEnabled: false, consentAt: null };

export function useCloudSummarySettings(initialUrl: string) {
  const { t } = useTranslation();
  const { database, platform } = useServices();
  const urlRef = useRef(initialUrl);
  const [errorCode, setErrorCode] = useState<BackendUrlErrorCode | null>(null);
  const [isReachable, setIsReachable] = useState<boolean | null>(null);

  function validateUrl() {
    const url = parseBackendUrl(urlRef.current);
    setErrorCode(url.errorCode);
    return url.errorCode ? null : { backendUrl: urlRef.current, host: url.host };
  }

  // Consent covers one recipient, and a partly typed URL must never receive a request.
  const saveUrl = useAction((backendUrl: string) => {
    urlRef.current = backendUrl;
    setErrorCode(null);
    setIsReachable(null);
    return updateSettings(database, { ...DISABLED_SETTINGS, backendUrl });
  });

  const [setEnabled] = useExclusiveAction(async (isEnabled: boolean) => {
    if (!isEnabled) return updateSettings(database, DISABLED_SETTINGS);
    const url = validateUrl();
    if (!url) return;
    const isConfirmed = await platform.dialogs.requestConfirmation({
      title: t('cloudSummary.consent.title', { host: url.host }),
      message: t('cloudSummary.settings.description'),
      confirmLabel: t('cloudSummary.consent.confirm'),
      cancelLabel: t('common.cancel'),
    });
    if (!isConfirmed) return;
    await updateSettings(database, {
      backendUrl: url.backendUrl,
      isCloudSummaryEnabled: true,
      consentAt: platform.clock.getTimestamp(),
    });
  });

  const [testConnection, isTesting] = useExclusiveAction(async () => {
    const url = validateUrl();
    if (!url) return;
    setIsReachable(null);
    const isHealthy = await platform.summaryService.checkHealth(url.backendUrl).then(
      () => true,
      (error: unknown) => {
        platform.logger.logError('The backend health check failed', error);
        return false;
      },
    );
    if (urlRef.current === url.backendUrl) setIsReachable(isHealthy);
  });

  return { errorCode, isReachable, isTesting, saveUrl, setEnabled, testConnection };
}
