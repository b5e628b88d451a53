import SquareCheck from 'lucide-react-native/icons/square-check';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { generateId } from '../../database/generateId';
import { updateTemplate } from '../../database/templates';
import { getLocalizedText } from '../../domain/language/language';
import type { Checkpoint, Template } from '../../domain/template/template';
import { moveItem, removeBlankCheckpoints } from '../../domain/template/templateEdits';
import { useAction, useServices } from '../../hooks';
import { useInterfaceLanguage } from '../../i18n';
import { Icon, IconButton, InlineTextInput, spacing, Text } from '../../ui';
import { ReorderableSection } from './ReorderableSection';

type Checkpoints = Template['checkpoints'];

export function CheckpointSection({ template }: { template: Template }) {
  const { t } = useTranslation();
  const { database } = useServices();
  const language = useInterfaceLanguage();
  const [autoFocusId, setAutoFocusId] = useState<string | null>(null);
  const getLabel = ({ label }: Checkpoint) => getLocalizedText(label, language);

  function updateCheckpoints(transformItems: (items: Checkpoints) => Checkpoints) {
    return updateTemplate(database, template.id, ({ checkpoints }) => ({
      checkpoints: transformItems(checkpoints),
    }));
  }

  const addCheckpoint = useAction(() => {
    const id = generateId();
    setAutoFocusId(id);
    return updateCheckpoints((items) => [...removeBlankCheckpoints(items), { id, label: {} }]);
  });
  const saveLabel = useAction((id: string, text: string) =>
    updateCheckpoints((items) =>
      items.map((item) => (item.id === id ? { id, label: { [language]: text.trim() } } : item)),
    ),
  );
  const deleteCheckpoint = useAction((id: string) =>
    updateCheckpoints((items) => items.filter((item) => item.id !== id)),
  );

  function renderControls(checkpoint: Checkpoint, number: number) {
    return (
      <>
        <InlineTextInput
          autoFocus={checkpoint.id === autoFocusId}
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          label={t('templates.editor.checkpointLabel', { number })}
          placeholder={t('templates.editor.checkpointPlaceholder')}
          defaultValue={getLabel(checkpoint)}
          onFocus={() => setAutoFocusId(null)}
          onChangeText={(text) => saveLabel(checkpoint.id, text)}
          style={styles.label}
        />
        <IconButton
          icon={X}
          color="textSecondary"
          label={t('templates.editor.deleteCheckpoint', { number })}
          onPress={() => deleteCheckpoint(checkpoint.id)}
        />
      </>
    );
  }

  return (
    <ReorderableSection
      title={t('templates.editor.checkpoints')}
      items={template.checkpoints}
      isReadOnly={template.isBuiltIn}
      addAction={{ label: t('templates.editor.addCheckpoint'), onPress: addCheckpoint }}
      getLabel={getLabel}
      renderItem={(checkpoint, index) => (
        <View style={styles.row}>
          <Icon icon={SquareCheck} color="textSecondary" />
          {template.isBuiltIn ? (
            <Text style={styles.label}>{getLabel(checkpoint)}</Text>
          ) : (
            renderControls(checkpoint, index + 1)
          )}
        </View>
      )}
      onMove={(id, offset) => updateCheckpoints((items) => moveItem(items, id, offset))}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  label: { flex: 1, marginLeft: spacing.md, paddingVertical: spacing.lg },
});
