import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { updateExhibitor } from '../../database/exhibitors';
import type { Exhibitor } from '../../domain/exhibitor/exhibitor';
import { useAction, useServices } from '../../hooks';
import { Card, InlineTextInput, SectionHeader, spacing } from '../../ui';

/** The note on what to ask, saved as it is typed. */
export function ExhibitorNote({ exhibitor }: { exhibitor: Exhibitor }) {
  const { t } = useTranslation();
  const { database } = useServices();
  const saveNote = useAction((note: string) => updateExhibitor(database, exhibitor.id, { note }));
  return (
    <View>
      <SectionHeader title={t('exhibitors.note.title')} />
      <Card style={styles.card}>
        <InlineTextInput
          key={exhibitor.id}
          label={t('exhibitors.note.title')}
          placeholder={t('exhibitors.note.placeholder')}
          defaultValue={exhibitor.note}
          onChangeText={saveNote}
          style={styles.input}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  input: { minHeight: 88 },
});
