import { StyleSheet, Text, View } from 'react-native';

import { useObservableValue } from '../../src/hooks/useObservableValue';
import type { FakeDialogs } from './FakeDialogs';
import type { FakeToaster } from './FakeToaster';
import { type DialogAction, SystemDialog } from './SystemDialog';
import { useSystemColors } from './useSystemColors';

interface FakeSystemUiProps {
  readonly platform: { readonly dialogs: FakeDialogs; readonly toaster: FakeToaster };
}

/** Draws the fake dialogs and toasts. Render it as a later sibling of the app. */
export function FakeSystemUi({ platform }: FakeSystemUiProps) {
  return (
    <>
      <VisibleDialog dialogs={platform.dialogs} />
      <VisibleToast toaster={platform.toaster} />
    </>
  );
}

function VisibleDialog({ dialogs }: { readonly dialogs: FakeDialogs }) {
  const [dialog] = useObservableValue(dialogs.openDialogs);
  if (!dialog) return null;

  const { title, message, confirmLabel, cancelLabel, isDestructive } = dialog.request;
  const actions: DialogAction[] = [
    { label: confirmLabel, isDestructive, onPress: () => dialogs.closeDialog(true) },
  ];
  if (cancelLabel) actions.push({ label: cancelLabel, onPress: () => dialogs.closeDialog(false) });
  return <SystemDialog title={title} message={message} actions={actions} />;
}

function VisibleToast({ toaster }: { readonly toaster: FakeToaster }) {
  const toast = useObservableValue(toaster.visibleToast);
  const colors = useSystemColors();
  if (!toast) return null;

  const toneColors = { success: colors.success, error: colors.destructive, neutral: colors.text };
  return (
    <View style={[styles.toast, { backgroundColor: colors.surface }]}>
      <Text
        role="status"
        numberOfLines={1}
        style={[styles.toastTitle, { color: toneColors[toast.tone] }]}
      >
        {toast.title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    top: 16,
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: 20,
    paddingVertical: 13,
    borderRadius: 24,
    boxShadow: '0 4px 20px rgba(0, 0, 0, 0.22)',
    pointerEvents: 'none',
  },
  toastTitle: { fontSize: 14, fontWeight: '600' },
});
