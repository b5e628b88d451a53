import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { updateExhibitor } from '../../database/exhibitors';
import type { Exhibitor } from '../../domain/exhibitor/exhibitor';
import { useAction, useServices } from '../../hooks';
import { Pressable, StarIcon } from '../../ui';

interface TargetToggleProps {
  exhibitor: Exhibitor;
  style?: StyleProp<ViewStyle>;
}

export function TargetToggle({ exhibitor, style }: TargetToggleProps) {
  const { t } = useTranslation();
  const { database, platform } = useServices();
  const toggleTarget = useAction(() => {
    platform.haptics.playEffect('selection');
    return updateExhibitor(database, exhibitor.id, ({ isTarget }) => ({ isTarget: !isTarget }));
  });

  return (
    <Pressable
      role="checkbox"
      aria-label={t('exhibitors.targetToggle', { name: exhibitor.name })}
      aria-checked={exhibitor.isTarget}
      onPress={toggleTarget}
      style={[styles.toggle, style]}
    >
      <StarIcon isFilled={exhibitor.isTarget} />
    </Pressable>
  );
}

const styles = StyleSheet.create({ toggle: { alignItems: 'center', justifyContent: 'center' } });
