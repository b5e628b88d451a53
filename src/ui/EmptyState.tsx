import { StyleSheet, View, type ViewProps } from 'react-native';

import { BoothIllustration, type BoothIllustrationProps } from './BoothIllustration';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';
import { spacing } from './tokens';

interface EmptyStateProps extends BoothIllustrationProps, Pick<ViewProps, 'children' | 'style'> {
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  children,
  style,
}: EmptyStateProps) {
  return (
    <View style={[styles.container, style]}>
      <BoothIllustration icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {action && <Button variant="secondary" {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  text: { width: '100%', maxWidth: 320, gap: spacing.sm, marginTop: spacing.sm },
});
