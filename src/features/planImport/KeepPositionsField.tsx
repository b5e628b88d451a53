import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { observePositionCount } from '../../database/hallPlans';
import { useQuery } from '../../hooks';
import { Checkbox, Text } from '../../ui';

interface KeepPositionsFieldProps {
  hallId: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** Renders nothing for a hall that has no booth positions. */
export function KeepPositionsField({ hallId, ...checkboxProps }: KeepPositionsFieldProps) {
  const { t } = useTranslation();
  const count = useQuery(observePositionCount, hallId);
  if (!count) return null;

  return (
    <View>
      <Checkbox
        label={t('planImport.keepPositions', { count })}
        style={styles.checkbox}
        {...checkboxProps}
      />
      <Text variant="footnote" color="textSecondary">
        {t('planImport.keepPositionsHint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ checkbox: { paddingHorizontal: 0 } });
