import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useTranslation } from 'react-i18next';

import { generateId } from '../../database/generateId';
import type { Exhibitor } from '../../domain/exhibitor/exhibitor';
import { Button } from '../../ui';

export function PlanButton({ exhibitor }: { exhibitor: Exhibitor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, showId, hallId, position } = exhibitor;

  function openPlan() {
    navigation.navigate(
      'FloorPlan',
      {
        showId,
        hallId: hallId ?? undefined,
        exhibitorId: id,
        isSettingPosition: !position,
        focusRequestId: generateId(),
      },
      // Returning to an open plan keeps one decoded plan in the stack.
      { pop: true },
    );
  }

  return (
    <Button
      label={t(position ? 'floorPlan.showOnPlan' : 'floorPlan.markOnPlan')}
      icon={position ? MapPin : MapPinPlus}
      variant="inverse"
      size="small"
      onPress={openPlan}
    />
  );
}
