import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ListGroup, ListRow, SectionHeader, spacing, Text, useTheme } from '../../ui';
import { usePickBackup } from './usePickBackup';

export function BackupSection() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const [pickBackup, isPicking] = usePickBackup();
  const spinner = <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />;

  return (
    <View>
      <SectionHeader title={t('backup.title')} />
      <ListGroup>
        <ListRow
          icon={Archive}
          title={t('backup.create.action')}
          subtitle={t('backup.create.description')}
          onPress={() => navigation.navigate('Backup', {})}
        />
        <ListRow
          icon={ArchiveRestore}
          title={t('backup.restore.action')}
          subtitle={t('backup.restore.description')}
          trailing={isPicking ? spinner : undefined}
          onPress={pickBackup}
        />
      </ListGroup>
      <Text variant="footnote" color="textSecondary" style={styles.note}>
        {t('backup.systemNote')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.sm, paddingHorizontal: spacing.xs },
});
