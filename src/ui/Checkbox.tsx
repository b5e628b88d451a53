import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { createThemedStyles } from './createThemedStyles';
import { Icon } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';
import { spacing } from './tokens';

interface CheckboxProps extends Pick<PressableProps, 'disabled' | 'style'> {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** Renders only the box, for a row whose text is editable. */
  isLabelHidden?: boolean;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  isLabelHidden,
  disabled,
  style,
}: CheckboxProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      style={[styles.target, !isLabelHidden && styles.row, style]}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon icon={Check} size={16} color="textOnFill" strokeWidth={3} />}
      </View>
      {!isLabelHidden && <Text style={styles.label}>{label}</Text>}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  row: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 7,
    borderColor: colors.borderStrong,
  },
  checkedBox: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  label: { flex: 1 },
}));
