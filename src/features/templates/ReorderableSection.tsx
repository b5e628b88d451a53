import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MoveOffset } from '../../domain/template/templateEdits';
import { useAction, useServices } from '../../hooks';
import { Icon, IconButton, ListGroup, ListRow, SectionHeader, spacing, Text } from '../../ui';

interface ReorderableSectionProps<Item> {
  title: string;
  items: readonly Item[];
  isReadOnly?: boolean;
  addAction?: { label: string; onPress: () => void };
  getLabel: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  onMove: (id: string, offset: MoveOffset) => Promise<void>;
}

/** A titled list whose header action replaces each row with Move up and Move down buttons. */
export function ReorderableSection<Item extends { readonly id: string }>({
  title,
  items,
  isReadOnly,
  addAction,
  getLabel,
  renderItem,
  onMove,
}: ReorderableSectionProps<Item>) {
  const { t } = useTranslation();
  const { haptics } = useServices().platform;
  const [isReordering, setIsReordering] = useState(false);
  const moveRow = useAction((id: string, offset: MoveOffset) => {
    haptics.playEffect('selection');
    return onMove(id, offset);
  });

  const reorderLabel = t(isReordering ? 'common.done' : 'templates.reorder.start');
  const reorderAction = {
    label: reorderLabel,
    'aria-label': `${reorderLabel}: ${title}`,
    onPress: () => setIsReordering(!isReordering),
  };
  const canReorder = !isReadOnly && (isReordering || items.length > 1);

  function renderMovableRow(item: Item, index: number) {
    const label = getLabel(item);
    return (
      <View style={styles.movableRow}>
        <Text numberOfLines={2} style={styles.label}>
          {label}
        </Text>
        <IconButton
          variant="neutral"
          icon={ArrowUp}
          label={t('templates.reorder.moveUp', { label })}
          disabled={index === 0}
          onPress={() => moveRow(item.id, -1)}
        />
        <IconButton
          variant="neutral"
          icon={ArrowDown}
          label={t('templates.reorder.moveDown', { label })}
          disabled={index === items.length - 1}
          onPress={() => moveRow(item.id, 1)}
        />
      </View>
    );
  }

  const renderRow = isReordering ? renderMovableRow : renderItem;
  return (
    <View>
      <SectionHeader title={title} action={canReorder ? reorderAction : undefined} />
      <ListGroup>
        {items.map((item, index) => (
          <View key={item.id}>{renderRow(item, index)}</View>
        ))}
        {addAction && !isReadOnly && !isReordering && (
          <ListRow
            title={addAction.label}
            titleColor="accent"
            leading={<Icon icon={Plus} color="accent" />}
            trailing={null}
            onPress={addAction.onPress}
          />
        )}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  movableRow: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  label: { flex: 1, marginRight: spacing.sm },
});
