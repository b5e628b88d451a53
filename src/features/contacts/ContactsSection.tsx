import { useNavigation } from '@react-navigation/native';
import IdCard from 'lucide-react-native/icons/id-card';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { isUnreadCard } from '../../domain/photo/photo';
import type { VisitRecord } from '../../domain/visit/visitRecord';
import { ListGroup, ListRow, SectionHeader, useTheme } from '../../ui';
import { PhotoThumbnail } from '../photos';
import { CARD_THUMBNAIL_SIZE, ContactRow } from './ContactRow';

export function ContactsSection({ record }: { record: VisitRecord }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const visitId = record.visit.id;
  const unreadCards = record.photos.filter(isUnreadCard);
  const isEmpty = record.contacts.length + unreadCards.length === 0;

  return (
    <View>
      <SectionHeader
        title={t('contacts.title')}
        action={{
          label: t('common.add'),
          'aria-label': t('contacts.add'),
          onPress: () => navigation.navigate('ContactForm', { visitId }),
        }}
      />
      <ListGroup>
        {record.contacts.map((contact) => (
          <ContactRow key={contact.id} contact={contact} record={record} />
        ))}
        {unreadCards.map((photo) => (
          <ListRow
            key={photo.id}
            aria-busy
            leading={<PhotoThumbnail photo={photo} size={CARD_THUMBNAIL_SIZE} />}
            title={t('contacts.reading')}
            trailing={<ActivityIndicator aria-hidden color={colors.accent} />}
          />
        ))}
        <ListRow
          icon={IdCard}
          title={t('contacts.scan')}
          subtitle={isEmpty ? t('contacts.scanHint') : undefined}
          onPress={() => navigation.navigate('Camera', { visitId, kind: 'card' })}
        />
      </ListGroup>
    </View>
  );
}
