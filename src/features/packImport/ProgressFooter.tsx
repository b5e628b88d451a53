import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomBar, Button, ProgressBar, spacing, Text } from '../../ui';

interface ProgressFooterProps {
  /** At 1, only the final transaction remains, which cannot be cancelled. */
  progress: number;
  onCancel: () => void;
}

export function ProgressFooter({ progress, onCancel }: ProgressFooterProps) {
  const { t } = useTranslation();
  const isFinishing = progress === 1;

  return (
    <BottomBar direction="row" style={styles.bar}>
      <View style={styles.status}>
        <Text variant="footnote" weight="semibold" isTabular>
          {isFinishing
            ? t('packImport.progress.finishing')
            : t('packImport.progress.percentage', { percentage: Math.round(progress * 100) })}
        </Text>
        <ProgressBar label={t('packImport.progress.label')} progress={progress} />
      </View>
      <Button
        label={t('common.cancel')}
        variant="neutral"
        disabled={isFinishing}
        onPress={onCancel}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.lg },
  status: { flex: 1, gap: spacing.sm },
});
