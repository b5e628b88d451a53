import { StyleSheet, View } from 'react-native';

import { observeShowHalls } from '../../database/halls';
import { useQuery } from '../../hooks';
import { spacing } from '../../ui';
import { FormTextField } from './FormTextField';
import { SuggestionChips } from './SuggestionChips';
import { useReplaceableText } from './useReplaceableText';

/** The hall and booth fields, with the show's halls as suggestions. */
export function LocationFields({ showId }: { showId: string }) {
  const halls = useQuery(observeShowHalls, showId) ?? [];
  const { text, inputKey, replaceText } = useReplaceableText('hallName');
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.column}>
          <FormTextField key={inputKey} name="hallName" autoCapitalize="words" />
        </View>
        <View style={styles.column}>
          <FormTextField name="boothCode" autoCapitalize="characters" />
        </View>
      </View>
      <SuggestionChips
        labels={halls.map((hall) => hall.name)}
        selectedLabels={[text]}
        onPress={(hallName) => replaceText(hallName === text ? '' : hallName)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
