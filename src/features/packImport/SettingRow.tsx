import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { StyleSheet } from 'react-native';

import { useAction } from '../../hooks';
import { Icon, Pressable, spacing, Text } from '../../ui';
import { type Option, useOptionPicker } from '../optionPicker';

interface SettingRowProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SettingRow<Value>({ title, options, value, onChange }: SettingRowProps<Value>) {
  const pickOption = useOptionPicker();
  const valueLabel = options.find((option) => option.value === value)?.label ?? String(value);

  const pickValue = useAction(async () => {
    const pickedValue = await pickOption<Value>({ title, options, selectedValue: value });
    if (pickedValue !== undefined && pickedValue !== value) onChange(pickedValue);
  });

  return (
    <Pressable aria-label={`${title}, ${valueLabel}`} style={styles.row} onPress={pickValue}>
      <Text style={styles.title}>{title}</Text>
      <Text
        color={value === null ? 'textSecondary' : 'accent'}
        align="right"
        numberOfLines={2}
        style={styles.value}
      >
        {valueLabel}
      </Text>
      <Icon icon={ChevronsUpDown} size={16} color="textSecondary" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { maxWidth: '55%' },
  value: { flex: 1 },
});
