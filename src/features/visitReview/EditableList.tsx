import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { generateId } from '../../database/generateId';
import { Card, Icon, ListGroup, SectionHeader, spacing, Text } from '../../ui';
import { type EditableItem, type EditableListKind, EditableRow } from './EditableRow';

interface EditableListProps {
  kind: EditableListKind;
  items: readonly EditableItem[];
  renderLeading?: (item: EditableItem) => ReactNode;
  renderTrailing?: (item: EditableItem) => ReactNode;
  /** Must insert the item when `id` is new. */
  onSave: (id: string, text: string) => void;
  onDelete: (id: string) => void;
}

export function EditableList({
  kind,
  items,
  renderLeading,
  renderTrailing,
  onSave,
  onDelete,
}: EditableListProps) {
  const { t } = useTranslation();
  // A new row has its id before it is stored, so that its input stays mounted across the first save.
  const [draftId, setDraftId] = useState<string | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const hasUnsavedDraft = draftId !== null && !items.some(({ id }) => id === draftId);
  const rows = hasUnsavedDraft ? [...items, { id: draftId, text: '' }] : items;
  const title = t(`visitReview.${kind}.title`);
  const addLabel = t(`visitReview.${kind}.add`);

  function addRow() {
    setDraftId(generateId());
  }

  function deleteRow(id: string) {
    setDraftId((currentId) => (currentId === id ? null : currentId));
    onDelete(id);
  }

  if (rows.length === 0) {
    return (
      <View>
        <SectionHeader title={title} />
        <Card onPress={addRow} style={styles.addCard}>
          <Icon icon={Plus} color="accent" />
          <Text weight="semibold" color="accent">
            {addLabel}
          </Text>
        </Card>
      </View>
    );
  }

  return (
    <View>
      <SectionHeader
        title={title}
        action={{ label: t('common.add'), 'aria-label': addLabel, onPress: addRow }}
      />
      <ListGroup>
        {rows.map((item, index) => (
          <EditableRow
            key={item.id}
            kind={kind}
            item={item}
            rowNumber={index + 1}
            leading={renderLeading?.(item)}
            trailing={renderTrailing?.(item)}
            isSelected={item.id === selectedId}
            onSelect={() => setSelectedId(item.id)}
            onSave={(text) => onSave(item.id, text)}
            onDelete={() => deleteRow(item.id)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  addCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
});
