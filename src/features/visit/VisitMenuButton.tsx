import { useNavigation } from '@react-navigation/native';
import BuildingComplex from 'lucide-react-native/icons/building-complex';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useExclusiveAction } from '../../hooks';
import { IconButton } from '../../ui';
import { useOptionPicker } from '../optionPicker';
import { useVisitDeletion } from './useVisitDeletion';

export function VisitMenuButton({ visitId, title }: { visitId: string; title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pickOption = useOptionPicker();
  const confirmAndDeleteVisit = useVisitDeletion(visitId, title);

  const [openMenu] = useExclusiveAction(async () => {
    const action = await pickOption({
      title,
      options: [
        { value: 'company', label: t('visit.company.change'), icon: BuildingComplex },
        { value: 'delete', label: t('visit.deletion.action'), icon: Trash, isDestructive: true },
      ],
    });
    if (action === 'company') navigation.navigate('VisitCompany', { visitId });
    if (action === 'delete') await confirmAndDeleteVisit();
  });

  return <IconButton icon={Ellipsis} label={t('visit.menu')} onPress={openMenu} />;
}
