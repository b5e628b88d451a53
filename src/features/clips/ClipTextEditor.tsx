import Languages from 'lucide-react-native/icons/languages';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type ClipText, saveClipText } from '../../database/clips';
import type { Clip } from '../../domain/clip/clip';
import { useAction, useServices } from '../../hooks';
import { refreshSummary } from '../../services/refreshSummary';
import { Button, spacing, TextField } from '../../ui';

/** Saves the transcript and the translation as typed, and refreshes the summary when it unmounts. */
export function ClipTextEditor({ clip, onClose }: { clip: Clip; onClose: () => void }) {
  const { t } = useTranslation();
  const services = useServices();
  const [isTranslationEdited, setIsTranslationEdited] = useState(false);
  const isTranslatable = clip.sourceLanguage !== clip.targetLanguage;

  const saveText = useAction((text: ClipText) => saveClipText(services.database, clip.id, text));
  const updateSummary = useAction(() => refreshSummary(services, clip.visitId));
  const translateAgain = useAction(async () => {
    await services.transcriptionQueue.retryClip(clip.id);
    onClose();
  });
  useEffect(() => updateSummary, [updateSummary]);

  return (
    <View style={styles.editor}>
      <TextField
        multiline
        scrollEnabled={false}
        label={t('clips.edit.transcript', {
          language: t(`common.languages.${clip.sourceLanguage}`),
        })}
        defaultValue={clip.transcript}
        onChangeText={(text) => saveText({ transcript: text.trim() })}
        style={styles.input}
      />
      {isTranslatable && (
        <TextField
          multiline
          scrollEnabled={false}
          label={t('clips.edit.translation', {
            language: t(`common.languages.${clip.targetLanguage}`),
          })}
          defaultValue={clip.translation}
          onChangeText={(text) => {
            setIsTranslationEdited(true);
            saveText({ translation: text.trim() });
          }}
          style={styles.input}
        />
      )}
      <View style={styles.actions}>
        {isTranslatable && (
          <Button
            variant="secondary"
            size="small"
            icon={Languages}
            label={t('clips.edit.translateAgain')}
            disabled={isTranslationEdited || clip.transcript === ''}
            onPress={translateAgain}
          />
        )}
        <Button size="small" label={t('common.done')} onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.md },
  input: { minHeight: 96 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});
