import Mic from 'lucide-react-native/icons/mic';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { updateVisit } from '../../database/visits';
import type { Clip } from '../../domain/clip/clip';
import type { Visit } from '../../domain/visit/visit';
import { useAction, useServices } from '../../hooks';
import { refreshSummary } from '../../services/refreshSummary';
import { Card, InlineTextInput, SectionHeader, spacing } from '../../ui';
import { ClipList } from './ClipList';
import type { VisitRecording } from './useVisitRecording';

interface NotesSectionProps {
  visit: Visit;
  memos: readonly Clip[];
  recording: VisitRecording;
  inputRef: Ref<TextInput>;
}

export function NotesSection({ visit, memos, recording, inputRef }: NotesSectionProps) {
  const { t } = useTranslation();
  const services = useServices();
  const saveNotes = useAction((notes: string) =>
    updateVisit(services.database, visit.id, { notes }),
  );
  const updateTerms = useAction(() => refreshSummary(services, visit.id));
  return (
    <View>
      <SectionHeader
        title={t('visit.notes.title')}
        action={{
          label: t('visit.recordMemo'),
          icon: Mic,
          disabled: recording.isMicrophoneDenied || recording.state?.status === 'recording',
          onPress: () => recording.startRecording({ kind: 'memo', question: null }),
        }}
      />
      <Card style={styles.card}>
        <InlineTextInput
          ref={inputRef}
          label={t('visit.notes.title')}
          placeholder={t('visit.notes.placeholder')}
          defaultValue={visit.notes}
          onChangeText={saveNotes}
          onBlur={updateTerms}
          style={styles.input}
        />
        <ClipList clips={memos} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  input: { minHeight: 88 },
});
