import { BehaviorSubject } from 'rxjs';

import type { AlertRequest, ConfirmationRequest, Dialogs } from '../../src/platform/systemUi';

export type DialogRequest = AlertRequest & Partial<ConfirmationRequest>;

interface OpenDialog {
  readonly request: DialogRequest;
  readonly resolve: (isConfirmed: boolean) => void;
}

/** A dialog stays open until FakeSystemUi or a test calls closeDialog. */
export class FakeDialogs implements Dialogs {
  /** Oldest first; only index 0 is visible. */
  readonly openDialogs = new BehaviorSubject<readonly OpenDialog[]>([]);

  async showAlert(request: AlertRequest): Promise<void> {
    await this.requestConfirmation(request);
  }

  requestConfirmation(request: DialogRequest): Promise<boolean> {
    return new Promise((resolve) => {
      this.openDialogs.next([...this.openDialogs.value, { request, resolve }]);
    });
  }

  closeDialog(isConfirmed: boolean): void {
    const [dialog, ...remainingDialogs] = this.openDialogs.value;
    if (!dialog) throw new Error('closeDialog was called with no open dialog');
    this.openDialogs.next(remainingDialogs);
    dialog.resolve(isConfirmed);
  }
}
