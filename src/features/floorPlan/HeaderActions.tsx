import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Hall } from '../../domain/show/hall';
import { IconButton } from '../../ui';
import { useAddPlan } from '../planImport';

interface HeaderActionsProps {
  hall: Hall;
  isSearching: boolean;
  onSearchToggle: (isSearching: boolean) => void;
}

export function HeaderActions({ hall, isSearching, onSearchToggle }: HeaderActionsProps) {
  const { t } = useTranslation();
  const addPlan = useAddPlan();
  return (
    <View style={styles.actions}>
      <IconButton
        icon={isSearching ? X : Search}
        label={t(isSearching ? 'floorPlan.closeSearch' : 'floorPlan.search')}
        onPress={() => onSearchToggle(!isSearching)}
      />
      {!isSearching && hall.planImagePath !== null && (
        <IconButton
          icon={Ellipsis}
          label={t('floorPlan.changePlan')}
          onPress={() => addPlan(hall.showId, hall.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row' } });
