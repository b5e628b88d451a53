import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useSystemColors } from '../fakes/useSystemColors';

/** Draws the scrim, corners and grabber of a native form sheet. */
export function SheetFrame({ children }: PropsWithChildren) {
  const navigation = useNavigation();
  const colors = useSystemColors();
  return (
    <View style={[styles.container, { backgroundColor: colors.scrim }]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={styles.scrim}
        onPress={() => navigation.goBack()}
      />
      <View
        role="dialog"
        aria-label="Sheet"
        aria-modal
        style={[styles.sheet, { backgroundColor: colors.surface }]}
      >
        {children}
        <View style={[styles.grabber, { backgroundColor: colors.secondaryText }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  scrim: { flexGrow: 1, minHeight: 24 },
  sheet: { flexShrink: 1, overflow: 'hidden', borderTopLeftRadius: 28, borderTopRightRadius: 28 },
  grabber: {
    position: 'absolute',
    top: 6,
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: 3,
    opacity: 0.4,
  },
});
