import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Clip } from '../../domain/clip/clip';
import { getClipNotice } from '../../domain/clip/clipNotice';
import { useExclusiveAction, useServices } from '../../hooks';
import { formatDuration } from '../../i18n';
import { Card, Icon, Pressable, spacing, Text } from '../../ui';
import { ClipNoticeView } from './ClipNoticeView';
import { ClipPlayer } from './ClipPlayer';

/** An inset panel for use inside a Card. */
export function ClipCard({ clip }: { clip: Clip }) {
  const { t } = useTranslation();
  const { platform, mediaStore } = useServices();
  const notice = getClipNotice(clip);

  const [confirmDeletion] = useExclusiveAction(async () => {
    const isConfirmed = await platform.dialogs.requestConfirmation({
      title: t('clips.delete.title', { duration: formatDuration(clip.durationMs) }),
      message: t('clips.delete.message'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await mediaStore.deleteClip(clip.id);
  });

  return (
    <Card variant="inset" style={styles.card}>
      <View style={styles.controls}>
        <ClipPlayer clip={clip} />
        <Pressable
          aria-label={t('clips.delete.label')}
          onPress={confirmDeletion}
          style={styles.deleteButton}
        >
          <Icon icon={Trash2} size={18} color="textSecondary" />
        </Pressable>
      </View>
      {clip.translation !== '' && (
        <Text selectable language={clip.targetLanguage}>
          {clip.translation}
        </Text>
      )}
      {clip.transcript !== '' && (
        <Text
          selectable
          language={clip.sourceLanguage}
          variant={clip.translation ? 'footnote' : 'body'}
          color={clip.translation ? 'textSecondary' : 'textPrimary'}
        >
          {clip.transcript}
        </Text>
      )}
      {notice && <ClipNoticeView clip={clip} notice={notice} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.sm },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -spacing.xs,
    marginRight: -spacing.md,
  },
  deleteButton: { alignItems: 'center', justifyContent: 'center' },
});
