import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Clip, isClipPending } from '../../domain/clip/clip';
import { getClipNotice } from '../../domain/clip/clipNotice';
import { Card, Icon, Pressable, spacing, Text } from '../../ui';
import { AmountMismatchNotice, TermChips } from '../termChips';
import { ClipNoticeView } from './ClipNoticeView';
import { ClipPlayer } from './ClipPlayer';
import { ClipTextEditor } from './ClipTextEditor';
import { ClipTranscript } from './ClipTranscript';
import { MissingAudioLabel } from './MissingAudioLabel';
import { useClipMenu } from './useClipMenu';
import { useIsAudioMissing } from './useIsAudioMissing';

interface ClipCardProps {
  clip: Clip;
  /** Adds a button that opens the transcript and the translation for editing. */
  isEditable?: boolean;
}

function ClipContent({ clip, isAudioMissing }: { clip: Clip; isAudioMissing: boolean }) {
  // Every notice of a clip without a transcript assumes that the audio file exists.
  const notice = isAudioMissing && clip.transcript === '' ? null : getClipNotice(clip);
  return (
    <>
      {clip.translation !== '' && (
        <Text selectable language={clip.targetLanguage}>
          {clip.translation}
        </Text>
      )}
      {clip.transcript !== '' && <ClipTranscript clip={clip} />}
      <AmountMismatchNotice
        original={clip.transcript}
        sourceLanguage={clip.sourceLanguage}
        translation={clip.translation}
        targetLanguage={clip.targetLanguage}
      />
      <TermChips visitId={clip.visitId} sourceId={clip.id} />
      {notice && <ClipNoticeView clip={clip} notice={notice} />}
    </>
  );
}

/** An inset panel for use inside a Card. */
export function ClipCard({ clip, isEditable = false }: ClipCardProps) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const isAudioMissing = useIsAudioMissing(clip.audioPath);
  const openMenu = useClipMenu(clip);

  return (
    <Card variant="inset" style={styles.card}>
      <View style={[styles.controls, !isEditing && styles.controlsWithMenu]}>
        {isAudioMissing ? <MissingAudioLabel /> : <ClipPlayer clip={clip} />}
        {isEditable && !isEditing && (
          <Pressable
            aria-label={t('clips.edit.label')}
            disabled={isClipPending(clip)}
            onPress={() => setIsEditing(true)}
            style={styles.button}
          >
            <Icon icon={Pencil} size={18} color="textSecondary" />
          </Pressable>
        )}
        {!isEditing && (
          <Pressable aria-label={t('clips.options')} onPress={openMenu} style={styles.button}>
            <Icon icon={Ellipsis} size={20} color="textSecondary" />
          </Pressable>
        )}
      </View>
      {isEditing ? (
        <ClipTextEditor clip={clip} onClose={() => setIsEditing(false)} />
      ) : (
        <ClipContent clip={clip} isAudioMissing={isAudioMissing} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'center', marginLeft: -spacing.xs },
  controlsWithMenu: { marginRight: -spacing.md },
  button: { alignItems: 'center', justifyContent: 'center' },
});
