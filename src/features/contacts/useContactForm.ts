import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';

import { confirmContact, createContact } from '../../database/contacts';
import { buildContactFormValues, contactFormSchema } from '../../domain/visit/contactForm';
import {
  type Contact,
  type ContactDetails,
  EMPTY_CONTACT_DETAILS,
  hasContactDetails,
} from '../../domain/visit/visitContact';
import { useDiscardConfirmation, useExclusiveAction, useServices } from '../../hooks';
import { shareContact } from '../../services/shareContacts';

/** Edits `contact`, or adds one to the visit. Leaving with unsaved input needs a confirmation. */
export function useContactForm(visitId: string, contact?: Contact) {
  const navigation = useNavigation();
  const services = useServices();
  const { database, platform } = services;
  const confirmDiscard = useDiscardConfirmation();
  const isClosingRef = useRef(false);
  const form = useForm({
    resolver: zodResolver(contactFormSchema),
    defaultValues: buildContactFormValues(contact ?? EMPTY_CONTACT_DETAILS),
  });

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    if (isClosingRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  function closeForm() {
    isClosingRef.current = true;
    if (navigation.isFocused()) navigation.goBack();
  }

  function saveDetails(details: ContactDetails): Promise<unknown> {
    if (contact) return confirmContact(database, contact.id, details);
    const createdAt = platform.clock.getTimestamp();
    return createContact(database, {
      ...details,
      visitId,
      source: 'manual',
      isConfirmed: true,
      createdAt,
    });
  }

  function submitForm(onSaved: () => Promise<void> | void) {
    return form.handleSubmit(async (details) => {
      if (!hasContactDetails(details) && details.note === '') {
        form.setError('root', { type: 'required' });
        return;
      }
      await saveDetails(details);
      platform.haptics.playEffect('success');
      await onSaved();
    })();
  }

  const [saveAndClose, isSaving] = useExclusiveAction(() => submitForm(closeForm));
  const [saveAndShare] = useExclusiveAction((contactId: string) =>
    submitForm(async () => {
      await shareContact(services, visitId, contactId);
      closeForm();
    }),
  );

  return { form, isSaving, saveAndClose, saveAndShare, closeForm };
}
