import { useNavigation } from '@react-navigation/native';
import BuildingComplex from 'lucide-react-native/icons/building-complex';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { countVisitContents } from '../../database/showContents';
import { useExclusiveAction, useServices } from '../../hooks';
import { formatDeletedContents } from '../../i18n';
import { deleteVisit } from '../../services/deleteVisit';
import { IconButton } from '../../ui';
import { useOptionPicker } from '../optionPicker';

export function VisitMenuButton({ visitId, title }: { visitId: string; title: string }) {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const pickOption = useOptionPicker();

  async function confirmAndDiscardVisit() {
    const { dialogs, toaster } = services.platform;
    const counts = await countVisitContents(services.database, [visitId]);
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('visit.discard.title'),
      message: formatDeletedContents(t, { ...counts, visitCount: 0 }) ?? t('visit.discard.message'),
      confirmLabel: t('visit.discard.confirm'),
      cancelLabel: t('visit.discard.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await deleteVisit(services, visitId);
    toaster.showToast(t('visit.discard.done'), 'neutral');
  }

  const [openMenu] = useExclusiveAction(async () => {
    const action = await pickOption({
      title,
      options: [
        { value: 'company', label: t('visit.company.change'), icon: BuildingComplex },
        { value: 'discard', label: t('visit.discard.action'), icon: Trash, isDestructive: true },
      ],
    });
    if (action === 'company') navigation.navigate('VisitCompany', { visitId });
    if (action === 'discard') await confirmAndDiscardVisit();
  });

  return <IconButton icon={Ellipsis} label={t('visit.menu')} onPress={openMenu} />;
}
