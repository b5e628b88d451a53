import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, IconButton, spacing } from '../../ui';
import { GeneratedTextInput } from './GeneratedTextInput';

export type EditableListKind = 'keyPoints' | 'followUps';

export interface EditableItem {
  readonly id: string;
  readonly text: string;
  readonly isDone?: boolean;
}

interface EditableRowProps {
  kind: EditableListKind;
  item: EditableItem;
  rowNumber: number;
  leading: ReactNode;
  trailing: ReactNode;
  /** Only the selected row shows its delete button. */
  isSelected: boolean;
  onSelect: () => void;
  onSave: (text: string) => void;
  onDelete: () => void;
}

/** Never saves blank text: a row that is blank when the user leaves it is deleted. */
export function EditableRow({
  kind,
  item,
  rowNumber,
  leading,
  trailing,
  isSelected,
  onSelect,
  onSave,
  onDelete,
}: EditableRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const [isBlank, setIsBlank] = useState(item.text === '');

  // An input that unmounts with its screen emits no blur event.
  useEffect(
    () => (isBlank ? navigation.addListener('beforeRemove', onDelete) : undefined),
    [isBlank, navigation, onDelete],
  );

  function saveText(text: string) {
    const trimmedText = text.trim();
    setIsBlank(trimmedText === '');
    if (trimmedText !== '') onSave(trimmedText);
  }

  return (
    <View style={styles.row}>
      {leading}
      <GeneratedTextInput
        label={t(`visitReview.${kind}.itemLabel`, { number: rowNumber })}
        placeholder={t(`visitReview.${kind}.placeholder`)}
        text={item.text}
        autoFocus={item.text === ''}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={saveText}
        onFocus={onSelect}
        onBlur={isBlank ? onDelete : undefined}
        style={[styles.input, item.isDone && styles.doneInput]}
      />
      {trailing}
      {isSelected && (
        <IconButton
          icon={Trash}
          label={t(`visitReview.${kind}.delete`, { number: rowNumber })}
          color="textSecondary"
          onPress={onDelete}
          style={styles.deleteButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxs,
  },
  input: { flex: 1 },
  doneInput: { color: colors.textSecondary, textDecorationLine: 'line-through' },
  deleteButton: { marginRight: -spacing.md },
}));
