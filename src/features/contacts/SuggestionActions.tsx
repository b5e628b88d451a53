import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { retryCardReading } from '../../database/businessCards';
import { confirmContact } from '../../database/contacts';
import { type Contact, getContactLabel } from '../../domain/visit/visitContact';
import { useExclusiveAction, useServices } from '../../hooks';
import { Button, spacing } from '../../ui';

interface SuggestionActionsProps {
  contact: Contact;
  photoId: string;
  onEdit: () => void;
}

/** Edit and Confirm for a suggestion, or Retry and Type for a card that yielded no field. */
export function SuggestionActions({ contact, photoId, onEdit }: SuggestionActionsProps) {
  const { t } = useTranslation();
  const { database, platform } = useServices();
  const name = getContactLabel(contact);
  const [retryReading] = useExclusiveAction(() => retryCardReading(database, photoId));
  const [confirmSuggestion] = useExclusiveAction(async () => {
    await confirmContact(database, contact.id);
    platform.haptics.playEffect('success');
  });

  const secondaryAction = name
    ? { label: t('common.edit'), 'aria-label': t('contacts.editName', { name }), onPress: onEdit }
    : { label: t('contacts.readAgain'), onPress: retryReading };
  const primaryAction = name
    ? {
        icon: Check,
        label: t('contacts.confirm'),
        'aria-label': t('contacts.confirmName', { name }),
        onPress: confirmSuggestion,
      }
    : { label: t('contacts.typeIn'), onPress: onEdit };

  return (
    <View style={styles.actions}>
      <Button variant="neutral" size="small" style={styles.button} {...secondaryAction} />
      <Button variant="secondary" size="small" style={styles.button} {...primaryAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm, padding: spacing.lg, paddingTop: 0 },
  button: { flex: 1 },
});
