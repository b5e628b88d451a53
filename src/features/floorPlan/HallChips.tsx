import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';

import type { Hall } from '../../domain/show/hall';
import { Chip, ChipRow, spacing } from '../../ui';
import { formatHallName } from '../exhibitors';
import { useAddPlan } from '../planImport';
import type { FloorPlan } from './useFloorPlan';

/** Keeps part of the previous chip visible beside the selected one. */
const SCROLL_MARGIN = 96;

interface HallChipsProps {
  floorPlan: FloorPlan;
  selectedHall: Hall;
  onSelect: (hallId: string) => void;
}

export function HallChips({ floorPlan, selectedHall, onSelect }: HallChipsProps) {
  const { t } = useTranslation();
  const addPlan = useAddPlan();
  const rowRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Record<string, number>>({});
  const selectedOffset = chipOffsets[selectedHall.id] ?? 0;

  useEffect(() => {
    rowRef.current?.scrollTo({ x: Math.max(selectedOffset - SCROLL_MARGIN, 0) });
  }, [selectedOffset]);

  return (
    <ChipRow ref={rowRef} style={styles.row}>
      {floorPlan.halls.map(({ id, name }) => {
        const targetCount = floorPlan.walks.find(({ hallId }) => hallId === id)?.targets.length;
        return (
          <Chip
            key={id}
            label={formatHallName(t, name)}
            count={targetCount ? t('floorPlan.remaining', { targetCount }) : undefined}
            isSelected={id === selectedHall.id}
            onPress={() => onSelect(id)}
            onLayout={({ nativeEvent: { layout } }) =>
              setChipOffsets((current) => ({ ...current, [id]: layout.x }))
            }
          />
        );
      })}
      {floorPlan.hasAnyPlan && (
        <Chip
          icon={Plus}
          label={t('floorPlan.addPlan')}
          onPress={() => addPlan(selectedHall.showId)}
        />
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ row: { marginBottom: spacing.sm } });
