import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { createThemedStyles } from './createThemedStyles';
import { Text } from './Text';
import { radii, spacing } from './tokens';

interface FieldProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** Lays out a form control between its label and its validation error. */
export function Field({ label, error, children }: FieldProps) {
  const styles = useFieldStyles();

  // iOS has no live regions.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View style={styles.field}>
      <Text variant="footnote" weight="semibold" color="textSecondary">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="footnote" color="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

export const useFieldStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  control: {
    minHeight: 50,
    padding: spacing.md,
    borderWidth: 2,
    borderRadius: radii.button,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
