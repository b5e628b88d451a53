import { StyleSheet, View } from 'react-native';

import { BottomBar } from './BottomBar';
import { Button, type ButtonProps } from './Button';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { spacing } from './tokens';

interface TaskProgressBarProps {
  /** The accessible name of the progress bar. */
  label: string;
  statusText: string;
  progress: number;
  cancelAction: ButtonProps;
}

/** Replaces a screen's BottomBar while a cancellable task runs. */
export function TaskProgressBar({
  label,
  statusText,
  progress,
  cancelAction,
}: TaskProgressBarProps) {
  return (
    <BottomBar direction="row" style={styles.bar}>
      <View style={styles.status}>
        <Text variant="footnote" weight="semibold" isTabular>
          {statusText}
        </Text>
        <ProgressBar label={label} progress={progress} />
      </View>
      <Button variant="neutral" {...cancelAction} />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.lg },
  status: { flex: 1, gap: spacing.sm },
});
