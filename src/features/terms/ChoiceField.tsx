import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, ChipRow, Field, SCREEN_MARGIN } from '../../ui';

export interface ChoiceFieldProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  getLabel: (option: Value) => string;
  onChange: (option: Value) => void;
}

/** Options at a lower index are visible without scrolling on a 360 pt screen. */
const VISIBLE_OPTION_COUNT = 3;

/** A scrolling row of chips. An initial value that would be out of view is listed first. */
export function ChoiceField<Value extends string | null>({
  label,
  options,
  value,
  getLabel,
  onChange,
}: ChoiceFieldProps<Value>) {
  const [initialValue] = useState(value);
  const orderedOptions = options.slice(0, VISIBLE_OPTION_COUNT).includes(initialValue)
    ? options
    : [...new Set([initialValue, ...options])];
  return (
    <Field label={label}>
      <ChipRow style={styles.row}>
        {orderedOptions.map((option) => (
          <Chip
            key={String(option)}
            label={getLabel(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

const styles = StyleSheet.create({ row: { marginHorizontal: -SCREEN_MARGIN } });
