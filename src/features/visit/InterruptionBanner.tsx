import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAction, useServices } from '../../hooks';
import type { InterruptionReason } from '../../services/audioCapture';
import { Banner, Button, spacing } from '../../ui';

interface InterruptionBannerProps {
  reason: InterruptionReason;
  onContinue: () => void;
}

export function InterruptionBanner({ reason, onContinue }: InterruptionBannerProps) {
  const { t } = useTranslation();
  const { recorder } = useServices();
  const dismissInterruption = useAction(() => recorder.stopRecording());
  return (
    <>
      <Banner
        tone="warning"
        title={t(`visit.interruption.reasons.${reason}`)}
        message={t('visit.interruption.saved')}
      />
      <View style={styles.actions}>
        <Button
          label={t('common.close')}
          variant="neutral"
          size="small"
          onPress={dismissInterruption}
          style={styles.closeButton}
        />
        <Button
          label={t('visit.interruption.continue')}
          variant="secondary"
          size="small"
          icon={Mic}
          onPress={onContinue}
          style={styles.continueButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.sm },
  closeButton: { flexGrow: 1 },
  continueButton: { flexGrow: 2, flexShrink: 1 },
});
