import CircleCheck from 'lucide-react-native/icons/circle-check';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconComponent } from './Icon';
import { ListRow } from './ListRow';
import { useTheme } from './useTheme';

const STATUS_TONES = {
  ready: 'success',
  pending: 'accent',
  actionRequired: 'warning',
  unavailable: 'neutral',
} as const;

interface StatusRowProps {
  icon: IconComponent;
  title: string;
  /** States `status` in words. */
  subtitle: string;
  status: keyof typeof STATUS_TONES;
  /** Rendered only when `status` is `actionRequired`. */
  action: ButtonProps;
}

/** A row that displays whether a prerequisite is met, and the action that meets it. */
export function StatusRow({ status, action, ...rowProps }: StatusRowProps) {
  const { colors } = useTheme();
  const trailing = {
    ready: <Icon icon={CircleCheck} color="success" />,
    pending: <ActivityIndicator aria-hidden color={colors.accent} />,
    actionRequired: <Button variant="secondary" size="small" style={styles.button} {...action} />,
    unavailable: null,
  }[status];
  return (
    <ListRow aria-live="polite" iconTone={STATUS_TONES[status]} trailing={trailing} {...rowProps} />
  );
}

const styles = StyleSheet.create({ button: { maxWidth: '45%' } });
