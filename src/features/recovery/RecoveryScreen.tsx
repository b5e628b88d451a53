import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { selectInterfaceLanguage } from '../../domain/language/language';
import { createI18n } from '../../i18n';
import type { Platform } from '../../platform/Platform';
import { exportRawData } from '../../services/exportRawData';
import { acceptDatabaseLoss, archiveDatabaseFiles } from '../../services/openDatabase';
import { Banner, BottomBar, Button, EmptyState, Screen, Text } from '../../ui';

export type RecoveryReason =
  'screenFailed' | 'databaseFailed' | 'updateRequired' | 'databaseMissing' | 'databaseCorrupt';

interface RecoveryScreenProps {
  platform: Platform;
  reason: RecoveryReason;
  onRetry: () => void;
}

/** Renders without services or navigation, so it uses the device's language. */
export function RecoveryScreen({ platform, reason, onRetry }: RecoveryScreenProps) {
  const insets = useSafeAreaInsets();
  const [{ t }] = useState(() =>
    createI18n(selectInterfaceLanguage(platform.device.getLanguageTags())),
  );
  const [exportStatus, setExportStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  const [hasRestartFailed, setHasRestartFailed] = useState(false);
  const canRestart = reason === 'databaseMissing' || reason === 'databaseCorrupt';
  const isExporting = exportStatus === 'pending';

  async function exportData() {
    setExportStatus('pending');
    try {
      await exportRawData(platform);
      setExportStatus('idle');
    } catch (error) {
      platform.logger.logError('Failed to export raw data', error);
      setExportStatus('failed');
    }
  }

  async function confirmRestart() {
    const isConfirmed = await platform.dialogs.requestConfirmation({
      title: t('recovery.startAgain.title'),
      message: t('recovery.startAgain.message'),
      confirmLabel: t('recovery.startAgain.confirm'),
      cancelLabel: t('common.cancel'),
    });
    if (!isConfirmed) return;
    try {
      if (reason === 'databaseCorrupt') await archiveDatabaseFiles(platform);
      await acceptDatabaseLoss(platform);
      onRetry();
    } catch (error) {
      platform.logger.logError('Failed to accept the database loss', error);
      setHasRestartFailed(true);
    }
  }

  return (
    <Screen
      style={{ paddingTop: insets.top }}
      footer={
        <BottomBar variant="plain">
          {exportStatus === 'failed' && (
            <Banner tone="danger" message={t('recovery.exportFailed')} />
          )}
          {hasRestartFailed && <Banner tone="danger" message={t('recovery.startAgain.failed')} />}
          <Button
            icon={RotateCw}
            label={t('recovery.tryAgain')}
            disabled={isExporting}
            onPress={() => onRetry()}
          />
          <Button
            variant="secondary"
            icon={Share}
            label={t('recovery.exportData')}
            isLoading={isExporting}
            onPress={() => void exportData()}
          />
          {canRestart && (
            <Button
              variant="plain"
              size="small"
              label={t('recovery.startAgain.action')}
              disabled={isExporting}
              onPress={() => void confirmRestart()}
            />
          )}
        </BottomBar>
      }
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title={t(`recovery.${reason}.title`)}
          message={t(`recovery.${reason}.message`)}
        >
          <Text variant="footnote" weight="semibold" align="center">
            {t('recovery.uninstallWarning')}
          </Text>
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
