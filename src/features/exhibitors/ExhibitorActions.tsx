import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Exhibitor } from '../../domain/exhibitor/exhibitor';
import { IconButton } from '../../ui';
import { TargetToggle } from './TargetToggle';
import { useExhibitorMenu } from './useExhibitorMenu';

/** Only a manual exhibitor has the menu, since a re-import would undo a change to any other. */
export function ExhibitorActions({ exhibitor }: { exhibitor: Exhibitor }) {
  const { t } = useTranslation();
  const openMenu = useExhibitorMenu(exhibitor);
  return (
    <View style={styles.actions}>
      <TargetToggle exhibitor={exhibitor} />
      {exhibitor.source === 'manual' && (
        <IconButton icon={Ellipsis} label={t('common.more')} onPress={openMenu} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row' } });
