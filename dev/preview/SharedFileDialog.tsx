import { unzipSync } from 'fflate';

import { useObservableValue } from '../../src/hooks/useObservableValue';
import type { FakeShareSheet, SharedFile } from '../fakes/FakeShareSheet';
import { type DialogAction, SystemDialog } from '../fakes/SystemDialog';
import { downloadFile } from './downloadFile';

const PDF_MIME_TYPE = 'application/pdf';
/** A browser cannot display Word or Excel files. */
const OFFICE_MIME_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.';
const PDF_NOTE = 'The phone shares a PDF. The preview has the same pages as printable HTML.';

/** FakePdfPrinter writes HTML, and browsers display other text formats only as text/plain. */
function createBrowserFile({ name, mimeType, bytes }: SharedFile): File {
  const parts = [bytes.slice()];
  if (mimeType === PDF_MIME_TYPE) {
    return new File(parts, `${name}.html`, { type: 'text/html;charset=utf-8' });
  }
  return new File(parts, name, {
    type: mimeType.startsWith('text/') ? 'text/plain;charset=utf-8' : mimeType,
  });
}

/** Markdown with photos is shared as a zip archive, which a browser cannot display. */
function createReadableFile(file: SharedFile): File {
  if (file.mimeType !== 'application/zip') return createBrowserFile(file);
  const [bytes] = Object.values(
    unzipSync(file.bytes, { filter: ({ name }) => name.endsWith('.md') }),
  );
  return createBrowserFile(bytes ? { ...file, mimeType: 'text/markdown', bytes } : file);
}

export function SharedFileDialog({ shareSheet }: { readonly shareSheet: FakeShareSheet }) {
  const sharedFile = useObservableValue(shareSheet.visibleFile);
  if (!sharedFile) return null;

  const openAction: DialogAction = {
    label: 'Open',
    onPress: () => window.open(URL.createObjectURL(createReadableFile(sharedFile))),
  };
  const actions: DialogAction[] = [
    ...(sharedFile.mimeType.startsWith(OFFICE_MIME_TYPE_PREFIX) ? [] : [openAction]),
    { label: 'Save file', onPress: () => downloadFile(createBrowserFile(sharedFile)) },
    { label: 'Close', onPress: () => shareSheet.closeSheet() },
  ];
  const message = sharedFile.mimeType === PDF_MIME_TYPE ? PDF_NOTE : undefined;
  return <SystemDialog title={sharedFile.name} message={message} actions={actions} />;
}
