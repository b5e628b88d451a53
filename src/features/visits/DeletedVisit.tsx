import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../ui';

export function DeletedVisit() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Trash}
      title={t('visitReview.notFound.title')}
      message={t('visitReview.notFound.message')}
      action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
    />
  );
}
