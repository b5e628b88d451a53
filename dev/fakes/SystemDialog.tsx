import { Pressable, StyleSheet, Text, View } from 'react-native';

import { useSystemColors } from './useSystemColors';

export interface DialogAction {
  readonly label: string;
  readonly isDestructive?: boolean;
  readonly onPress: () => void;
}

interface SystemDialogProps {
  readonly title: string;
  readonly message?: string;
  readonly actions: readonly DialogAction[];
}

/** `aria-modal` hides the dialog's siblings from accessibility queries, as a native alert does. */
export function SystemDialog({ title, message, actions }: SystemDialogProps) {
  const colors = useSystemColors();
  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      style={[styles.scrim, { backgroundColor: colors.scrim }]}
    >
      <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
        <View style={styles.content}>
          <Text role="heading" style={[styles.title, { color: colors.text }]}>
            {title}
          </Text>
          {message ? (
            <Text style={[styles.message, { color: colors.secondaryText }]}>{message}</Text>
          ) : null}
        </View>
        {actions.map(({ label, isDestructive, onPress }) => (
          <Pressable
            key={label}
            role="button"
            onPress={onPress}
            style={({ pressed }) => [
              styles.button,
              { backgroundColor: colors.button, opacity: pressed ? 0.6 : 1 },
            ]}
          >
            <Text
              style={[styles.title, { color: isDestructive ? colors.destructive : colors.tint }]}
            >
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  dialog: { width: 300, padding: 14, gap: 8, borderRadius: 32 },
  content: { padding: 10, gap: 6 },
  title: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  message: { fontSize: 15, lineHeight: 20 },
  button: {
    minHeight: 48,
    paddingHorizontal: 16,
    borderRadius: 24,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
