import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Calendar from 'lucide-react-native/icons/calendar';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RestoreSummary } from '../../domain/backup/backup';
import { formatNumber } from '../../i18n';
import {
  Banner,
  BottomBar,
  Button,
  Card,
  type IconComponent,
  ListGroup,
  ListRow,
  ScrollScreen,
  SectionHeader,
  spacing,
  Text,
} from '../../ui';
import { useTimestampFormatter } from './useTimestampFormatter';

const COUNT_FIELDS = [
  { name: 'showCount', icon: Calendar },
  { name: 'visitCount', icon: ClipboardList },
  { name: 'photoCount', icon: Camera },
  { name: 'audioFileCount', icon: Mic },
] as const;

function CountRow({ count, ...rowProps }: { icon: IconComponent; title: string; count: number }) {
  const countText = (
    <Text variant="headline" isTabular>
      {formatNumber(count)}
    </Text>
  );
  return <ListRow accessible trailing={countText} {...rowProps} />;
}

interface RestorePreviewProps {
  summary: RestoreSummary;
  onConfirm: () => void;
}

export function RestorePreview({ summary, onConfirm }: RestorePreviewProps) {
  const { added, shows, createdAt, includesAudio } = summary;
  const { t } = useTranslation();
  const formatTimestamp = useTimestampFormatter();
  const fields = COUNT_FIELDS.filter(({ name }) => added[name] > 0);
  const footer = (
    <BottomBar variant="plain">
      <Button icon={ArchiveRestore} label={t('backup.restore.submit')} onPress={onConfirm} />
    </BottomBar>
  );

  return (
    <ScrollScreen footer={footer}>
      <Card variant="inverse" style={styles.card}>
        <Text variant="footnote" color="textSecondaryOnInverse">
          {t('backup.restore.createdAt', formatTimestamp(createdAt))}
        </Text>
        {shows.length > 0 && (
          <Text role="heading" variant="title" color="textOnInverse" numberOfLines={4}>
            {shows.map(({ name }) => name).join(', ')}
          </Text>
        )}
        <Text color="textSecondaryOnInverse">
          {t(`backup.create.${includesAudio ? 'full' : 'small'}.title`)}
        </Text>
      </Card>
      <View>
        <SectionHeader title={t('backup.restore.additions')} />
        <ListGroup>
          {fields.map(({ name, icon }) => (
            <CountRow
              key={name}
              icon={icon}
              title={t(`backup.restore.counts.${name}`)}
              count={added[name]}
            />
          ))}
          {fields.length === 0 && (
            <CountRow
              icon={FileText}
              title={t('backup.restore.otherRecords')}
              count={added.rowCount + added.fileCount}
            />
          )}
        </ListGroup>
      </View>
      <Banner tone="success" message={t('backup.restore.assurance')} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs } });
