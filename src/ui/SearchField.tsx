import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { View, type TextInput as NativeTextInput } from 'react-native';

import { createThemedStyles } from './createThemedStyles';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { TextInput, type TextInputProps } from './TextInput';
import { MIN_TOUCH_SIZE, radii, spacing } from './tokens';

interface SearchFieldProps extends Omit<TextInputProps, 'ref' | 'style'> {
  clearLabel: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ clearLabel, onChangeText, ...inputProps }: SearchFieldProps) {
  const styles = useStyles();
  const inputRef = useRef<NativeTextInput>(null);
  const [hasText, setHasText] = useState(Boolean(inputProps.defaultValue));

  function handleTextChange(text: string) {
    setHasText(text !== '');
    onChangeText(text);
  }

  function clearText() {
    inputRef.current?.clear();
    handleTextChange('');
  }

  return (
    <View style={styles.field}>
      <Icon icon={Search} color="textSecondary" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        placeholder={inputProps.label}
        onChangeText={handleTextChange}
        style={styles.input}
        {...inputProps}
      />
      {hasText && (
        <Pressable aria-label={clearLabel} onPress={clearText} style={styles.clearButton}>
          <Icon icon={X} color="textSecondary" />
        </Pressable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
  },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.sm },
  clearButton: { alignItems: 'center', justifyContent: 'center' },
}));
