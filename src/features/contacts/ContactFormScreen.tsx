import IdCard from 'lucide-react-native/icons/id-card';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { take } from 'rxjs';

import { observeContactWithPhoto } from '../../database/contacts';
import type { Database } from '../../database/createDatabase';
import { useQuery } from '../../hooks';
import type { ScreenProps } from '../../routes';
import { EmptyState, radii, ScrollScreen, Skeleton } from '../../ui';
import { ContactForm } from './ContactForm';

/** Emits once, so that the form stays unchanged while it closes after a save or a deletion. */
function observeInitialContact(database: Database, contactId: string) {
  return observeContactWithPhoto(database, contactId).pipe(take(1));
}

function StoredContactForm({ contactId }: { contactId: string }) {
  const { t } = useTranslation();
  const result = useQuery(observeInitialContact, contactId);
  if (result) return <ContactForm visitId={result.contact.visitId} {...result} />;
  return (
    <ScrollScreen aria-busy={result === undefined}>
      {result === undefined ? (
        <Skeleton height={220} radius={radii.card} />
      ) : (
        <EmptyState
          icon={IdCard}
          title={t('contacts.missing.title')}
          message={t('contacts.missing.message')}
        />
      )}
    </ScrollScreen>
  );
}

export function ContactFormScreen({ navigation, route }: ScreenProps<'ContactForm'>) {
  const { visitId, contactId } = route.params;
  const { t } = useTranslation();
  const title = t(contactId ? 'contacts.form.title' : 'contacts.add');

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return contactId ? (
    <StoredContactForm key={contactId} contactId={contactId} />
  ) : (
    <ContactForm visitId={visitId} />
  );
}
