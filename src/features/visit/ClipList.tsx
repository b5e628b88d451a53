import { StyleSheet, View } from 'react-native';

import type { Clip } from '../../domain/clip/clip';
import { spacing } from '../../ui';
import { ClipCard } from '../clips';

export function ClipList({ clips }: { clips: readonly Clip[] }) {
  if (clips.length === 0) return null;
  return (
    <View style={styles.list}>
      {clips.map((clip) => (
        <ClipCard key={clip.id} clip={clip} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
