import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { updateVisit } from '../../database/visits';
import type { Visit } from '../../domain/visit/visit';
import { useAction, useServices } from '../../hooks';
import { Card, InlineTextInput, SectionHeader, spacing } from '../../ui';

export function NotesSection({ visit, onBlur }: { visit: Visit; onBlur: () => void }) {
  const { t } = useTranslation();
  const { database } = useServices();
  const saveNotes = useAction((notes: string) => updateVisit(database, visit.id, { notes }));
  return (
    <View>
      <SectionHeader title={t('visitReview.notes')} />
      <Card style={styles.card}>
        <InlineTextInput
          label={t('visitReview.notes')}
          placeholder={t('visitReview.notesPlaceholder')}
          defaultValue={visit.notes}
          onChangeText={saveNotes}
          onBlur={onBlur}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
