import { confirmContact, createContact } from '../database/contacts';
import { parseQrPayload } from '../domain/contact/parseQrPayload';
import type { Contact } from '../domain/visit/visitContact';
import type { CameraHandle } from '../platform/views';
import type { Services } from './Services';

interface ScannedQrCode {
  readonly visitId: string;
  readonly qrPayload: string;
  /** Photographs a WeChat code, which only WeChat can resolve. */
  readonly camera: CameraHandle;
}

export async function saveQrCode(
  { database, mediaStore, platform }: Pick<Services, 'database' | 'mediaStore' | 'platform'>,
  { visitId, qrPayload, camera }: ScannedQrCode,
): Promise<Contact> {
  const content = parseQrPayload(qrPayload);
  const contact = {
    visitId,
    qrPayload,
    isConfirmed: true,
    createdAt: platform.clock.getTimestamp(),
  };
  switch (content.kind) {
    case 'contact': {
      const saved = await createContact(database, {
        ...contact,
        ...content.fields,
        source: 'qrContact',
      });
      // Confirmation merges the contact with a confirmed card of the same person.
      await confirmContact(database, saved.id);
      return saved;
    }
    case 'text':
      return createContact(database, { ...contact, note: content.text, source: 'qrText' });
    case 'wechat': {
      const sourceUri = await camera.takePicture();
      const { id: photoId } = await mediaStore.savePhoto({ visitId, sourceUri, kind: 'other' });
      return createContact(database, {
        ...contact,
        photoId,
        isConfirmed: false,
        source: 'qrWechat',
      });
    }
  }
}
