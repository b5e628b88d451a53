import { StyleSheet, View } from 'react-native';

import { spacing } from './tokens';
import { useTheme } from './useTheme';

export function Divider({ inset = spacing.lg }: { inset?: number }) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        height: StyleSheet.hairlineWidth,
        marginHorizontal: inset,
        backgroundColor: colors.border,
      }}
    />
  );
}
