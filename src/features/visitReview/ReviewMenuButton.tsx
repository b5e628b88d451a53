import { useNavigation } from '@react-navigation/native';
import BuildingComplex from 'lucide-react-native/icons/building-complex';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { VisitRecord } from '../../domain/visit/visitRecord';
import { useExclusiveAction, useServices } from '../../hooks';
import { getCompanyName } from '../../i18n';
import { stopVisitRecording } from '../../services/stopVisitRecording';
import { IconButton } from '../../ui';
import { useOptionPicker } from '../optionPicker';
import { useVisitDeletion } from '../visit';

export function ReviewMenuButton({ record }: { record: VisitRecord }) {
  const { id: visitId, exhibitorId } = record.visit;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pickOption = useOptionPicker();
  const services = useServices();
  const name = getCompanyName(record, t);
  const confirmAndDeleteVisit = useVisitDeletion(visitId, name);

  const [openMenu] = useExclusiveAction(async () => {
    const options = [
      { value: 'exhibitor', label: t('visitReview.menu.exhibitor'), icon: Store },
      { value: 'company', label: t('visitReview.menu.company'), icon: BuildingComplex },
      { value: 'delete', label: t('visit.deletion.action'), icon: Trash, isDestructive: true },
    ] as const;
    const action = await pickOption({
      title: name,
      options: options.filter(({ value }) => value !== 'exhibitor' || exhibitorId !== null),
    });
    // Neither screen shows the recording panel.
    if (action === 'exhibitor' || action === 'company') await stopVisitRecording(services, visitId);
    if (action === 'exhibitor' && exhibitorId !== null) {
      navigation.navigate('ExhibitorDetail', { exhibitorId });
    }
    if (action === 'company') navigation.navigate('VisitCompany', { visitId });
    if (action === 'delete') await confirmAndDeleteVisit();
  });

  return <IconButton icon={Ellipsis} label={t('visitReview.menu.label')} onPress={openMenu} />;
}
