import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { observeExhibitorVisitRecords } from '../../database/visitRecords';
import { useQuery } from '../../hooks';
import { ListGroup, SectionHeader } from '../../ui';
import { ContactRow } from './ContactRow';
import { listContactItems } from './listContactItems';

/** The contacts of all visits to an exhibitor. Renders nothing when there are none. */
export function ExhibitorContacts({ exhibitorId }: { exhibitorId: string }) {
  const { t } = useTranslation();
  const items = listContactItems(useQuery(observeExhibitorVisitRecords, exhibitorId) ?? []);
  if (items.length === 0) return null;
  return (
    <View>
      <SectionHeader title={t('contacts.title')} />
      <ListGroup>
        {items.map((item) => (
          <ContactRow key={item.contact.id} {...item} />
        ))}
      </ListGroup>
    </View>
  );
}
