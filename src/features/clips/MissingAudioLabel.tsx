import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, spacing, Text } from '../../ui';

/** Replaces ClipPlayer when the clip's audio file does not exist. */
export function MissingAudioLabel() {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.row}>
      <Icon icon={VolumeOff} color="textSecondary" />
      <View style={styles.text}>
        <Text variant="footnote" weight="semibold">
          {t('backup.missingAudio.title')}
        </Text>
        <Text variant="caption" weight="regular" color="textSecondary">
          {t('backup.missingAudio.message')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
  },
  text: { flex: 1 },
});
