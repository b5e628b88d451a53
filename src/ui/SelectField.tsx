import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';

import { Field, useFieldStyles } from './Field';
import { Icon, type IconComponent } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { spacing } from './tokens';

interface SelectFieldProps {
  label: string;
  value: string;
  error?: string;
  icon?: IconComponent;
  isExpanded?: boolean;
  onPress: () => void;
}

/** A form field that displays `value` and opens a picker. */
export function SelectField({
  label,
  value,
  error,
  icon = ChevronDown,
  isExpanded,
  onPress,
}: SelectFieldProps) {
  const fieldStyles = useFieldStyles();
  return (
    <Field label={label} error={error}>
      <Pressable
        aria-label={`${label}, ${value}`}
        aria-expanded={isExpanded}
        onPress={onPress}
        style={[
          fieldStyles.control,
          styles.row,
          isExpanded && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        <Text style={styles.value}>{value}</Text>
        <Icon icon={icon} size={18} color="textSecondary" />
      </Pressable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { flex: 1 },
});
