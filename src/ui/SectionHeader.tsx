import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, spacing } from './tokens';

interface SectionHeaderProps {
  title: string;
  action?: ButtonProps;
  trailing?: ReactNode;
}

export function SectionHeader({ title, action, trailing }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="headline" style={styles.title}>
        {title}
      </Text>
      {trailing}
      {action && <Button variant="plain" size="small" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  action: { marginRight: -spacing.md },
});
