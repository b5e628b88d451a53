import { StyleSheet } from 'react-native';

import { Chip, ChipRow, SCREEN_MARGIN, spacing } from '../../ui';

interface SuggestionChipsProps {
  labels: readonly string[];
  selectedLabels: readonly string[];
  onPress: (label: string) => void;
}

export function SuggestionChips({ labels, selectedLabels, onPress }: SuggestionChipsProps) {
  if (labels.length === 0) return null;
  return (
    <ChipRow style={styles.row}>
      {labels.map((label) => (
        <Chip
          key={label}
          label={label}
          isSelected={selectedLabels.includes(label)}
          onPress={() => onPress(label)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.xs, marginHorizontal: -SCREEN_MARGIN },
});
