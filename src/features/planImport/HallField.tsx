import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Hall } from '../../domain/show/hall';
import { Chip, ChipRow, Field, SCREEN_MARGIN, TextField } from '../../ui';
import { formatHallName } from '../exhibitors';
import type { HallSelection } from './useHallSelection';

function HallNameField({ selection }: { selection: HallSelection }) {
  const { t } = useTranslation();
  const [initialName] = useState(selection.newHallName);
  return (
    <TextField
      label={t('planImport.hallName')}
      placeholder={t('planImport.hallNamePlaceholder')}
      defaultValue={initialName}
      error={selection.errorMessage}
      autoCapitalize="words"
      returnKeyType="done"
      onChangeText={selection.setTypedName}
    />
  );
}

export function HallField({
  halls,
  selection,
}: {
  halls: readonly Hall[];
  selection: HallSelection;
}) {
  const { t } = useTranslation();
  const [initialHallId] = useState(selection.hall?.id);
  const renderChip = (hall: Hall) => (
    <Chip
      key={hall.id}
      label={formatHallName(t, hall.name)}
      isSelected={hall === selection.hall}
      onPress={() => selection.setHallId(hall.id)}
    />
  );

  // The initial hall and the chip for a new one come first, so that neither needs scrolling.
  return (
    <>
      {halls.length > 0 && (
        <Field label={t('planImport.hall')}>
          <ChipRow style={styles.chips}>
            {halls.filter(({ id }) => id === initialHallId).map(renderChip)}
            <Chip
              icon={Plus}
              label={t('planImport.newHall')}
              isSelected={!selection.hall}
              onPress={() => selection.setHallId(null)}
            />
            {halls.filter(({ id }) => id !== initialHallId).map(renderChip)}
          </ChipRow>
        </Field>
      )}
      {!selection.hall && <HallNameField selection={selection} />}
    </>
  );
}

const styles = StyleSheet.create({ chips: { marginHorizontal: -SCREEN_MARGIN } });
