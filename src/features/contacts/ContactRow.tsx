import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Contact, hasContactDetails } from '../../domain/visit/visitContact';
import type { VisitRecord } from '../../domain/visit/visitRecord';
import { joinDetails } from '../../i18n';
import { Badge, ListRow, spacing, Text } from '../../ui';
import { PhotoThumbnail } from '../photos';
import { formatContactTitle } from './formatContactTitle';
import { SuggestionActions } from './SuggestionActions';

export const CARD_THUMBNAIL_SIZE = 56;

function ContactLines({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const { phones, emails, website, wechatId, wechatNickname, note } = contact;
  const wechatName = wechatId || wechatNickname;
  const wechatLine = wechatName && t('contacts.wechatName', { name: wechatName });
  return [...phones, ...emails, website, wechatLine, note].filter(Boolean).map((line, index) => (
    <Text key={index} variant="footnote" numberOfLines={3}>
      {line}
    </Text>
  ));
}

/** A contact beside the picture of its card. Pressing it opens the contact form. */
export function ContactRow({ contact, record }: { contact: Contact; record: VisitRecord }) {
  const { id, visitId, photoId, source, isConfirmed, title, company, localCompany } = contact;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photo = record.photos.find((candidate) => candidate.id === photoId);
  const isSuggestion = source === 'card' && !isConfirmed;
  const isBlank = !isConfirmed && !hasContactDetails(contact);
  const blankHint = t(isSuggestion ? 'contacts.unreadable' : 'contacts.addNickname');

  function openForm() {
    navigation.navigate('ContactForm', { visitId, contactId: id });
  }

  return (
    <View>
      <ListRow
        {...(photo
          ? { leading: <PhotoThumbnail photo={photo} size={CARD_THUMBNAIL_SIZE} /> }
          : { icon: source === 'qrText' ? QrCode : User })}
        title={formatContactTitle(contact, t)}
        subtitle={isBlank ? blankHint : joinDetails([title, company || localCompany])}
        onPress={openForm}
      >
        <ContactLines contact={contact} />
        {isSuggestion && !isBlank && (
          <Badge tone="warning" label={t('contacts.unconfirmed')} style={styles.badge} />
        )}
      </ListRow>
      {isSuggestion && photo && (
        <SuggestionActions contact={contact} photoId={photo.id} onEdit={openForm} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ badge: { marginTop: spacing.xs } });
