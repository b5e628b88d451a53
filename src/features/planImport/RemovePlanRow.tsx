import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { Hall } from '../../domain/show/hall';
import { useExclusiveAction, useServices } from '../../hooks';
import { removePlan } from '../../services/planImages';
import { ListRow } from '../../ui';
import { formatHallName } from '../exhibitors';

export function RemovePlanRow({ hall }: { hall: Hall }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();

  const [confirmRemoval] = useExclusiveAction(async () => {
    const isConfirmed = await services.platform.dialogs.requestConfirmation({
      title: t('planImport.remove.title', { hallName: formatHallName(t, hall.name) }),
      message: t('planImport.remove.message'),
      confirmLabel: t('planImport.remove.confirm'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removePlan(services, hall.id);
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <ListRow
      icon={Trash}
      iconTone="danger"
      title={t('planImport.remove.action')}
      titleColor="danger"
      trailing={null}
      onPress={confirmRemoval}
    />
  );
}
