import { Subject } from 'rxjs';

import type { CameraHandle } from '../../src/platform/views';
import { PICTURE_URIS } from './cameraPictures';
import { ControllableFake } from './ControllableFake';
import { cycleItems } from './cycleItems';

/** Yields the booth, card and product pictures in rotation. */
export class FakeCamera extends ControllableFake<Error> implements CameraHandle {
  private readonly pictureUris = cycleItems([
    PICTURE_URIS.booth,
    PICTURE_URIS.card,
    PICTURE_URIS.product,
  ]);
  nextPictureUri = this.pictureUris.next().value;
  readonly qrPayloads = new Subject<string>();

  /** Reports a QR code to the mounted preview. */
  emitQrCode(payload: string): void {
    this.qrPayloads.next(payload);
  }

  async takePicture(): Promise<string> {
    await this.simulateCall();
    const pictureUri = this.nextPictureUri;
    this.nextPictureUri = this.pictureUris.next().value;
    return pictureUri;
  }
}
