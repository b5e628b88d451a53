import { useNavigation } from '@react-navigation/native';
import IdCard from 'lucide-react-native/icons/id-card';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../ui';

export function ContactsLink({ showId }: { showId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={IdCard}
      title={t('contacts.title')}
      subtitle={t('contacts.description')}
      onPress={() => navigation.navigate('Contacts', { showId })}
    />
  );
}
