import { ScrollView, StyleSheet } from 'react-native';

import { Chip, SCREEN_MARGIN, spacing } from '../../ui';

interface SuggestionChipsProps {
  labels: readonly string[];
  selectedLabels: readonly string[];
  onPress: (label: string) => void;
}

export function SuggestionChips({ labels, selectedLabels, onPress }: SuggestionChipsProps) {
  if (labels.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {labels.map((label) => (
        <Chip
          key={label}
          label={label}
          isSelected={selectedLabels.includes(label)}
          onPress={() => onPress(label)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginTop: spacing.xs, marginHorizontal: -SCREEN_MARGIN },
  content: { gap: spacing.xs, paddingHorizontal: SCREEN_MARGIN },
});
