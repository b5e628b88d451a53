import { useObservableValue } from '../../src/hooks/useObservableValue';
import type { FakeShareSheet } from '../fakes/FakeShareSheet';
import { SystemDialog } from '../fakes/SystemDialog';

const MAX_EXCERPT_LENGTH = 240;

export function SharedTextDialog({ shareSheet }: { readonly shareSheet: FakeShareSheet }) {
  const text = useObservableValue(shareSheet.visibleText);
  if (text === null) return null;

  const blob = new Blob([text], { type: 'text/plain;charset=utf-8' });
  return (
    <SystemDialog
      title="Shared text"
      message={text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text}
      actions={[
        { label: 'Open', onPress: () => window.open(URL.createObjectURL(blob)) },
        { label: 'Close', onPress: () => shareSheet.closeSheet() },
      ]}
    />
  );
}
