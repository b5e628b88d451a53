import { BehaviorSubject } from 'rxjs';

import type { Toaster } from '../../src/platform/systemUi';

export interface Toast {
  readonly title: string;
  readonly tone: Parameters<Toaster['showToast']>[1];
}

/** A toast stays visible until the next toast or hideToast. */
export class FakeToaster implements Toaster {
  readonly toasts: Toast[] = [];
  readonly visibleToast = new BehaviorSubject<Toast | null>(null);

  showToast(title: string, tone: Toast['tone']): void {
    this.toasts.push({ title, tone });
    this.visibleToast.next({ title, tone });
  }

  hideToast(): void {
    this.visibleToast.next(null);
  }
}
