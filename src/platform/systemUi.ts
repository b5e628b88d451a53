import type { ExternalFile } from './FileSystem';

export interface FilePicker {
  /** Resolves with null when the user cancels. */
  pickDocument(): Promise<ExternalFile | null>;
  /** Resolves with the chosen images' URIs; empty when the user cancels. */
  pickImages(maxImageCount: number): Promise<string[]>;
  /** Opens the system camera, which needs the camera permission. Null when the user cancels. */
  captureImage(): Promise<string | null>;
}

export interface ShareSheet {
  /** `path` is relative to the document directory; its last segment is the shared file name. */
  shareFile(path: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface AlertRequest {
  readonly title: string;
  readonly message?: string;
  readonly confirmLabel: string;
}

export interface ConfirmationRequest extends AlertRequest {
  readonly cancelLabel: string;
  readonly isDestructive?: boolean;
}

export interface Dialogs {
  showAlert(request: AlertRequest): Promise<void>;
  /** Resolves with false when the user cancels or dismisses the dialog. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
}

export interface Toaster {
  /** `title` is one short line: Android shows nothing else, and iOS truncates it. */
  showToast(title: string, tone: 'success' | 'error' | 'neutral'): void;
}

export type HapticEffect = 'selection' | 'recordingStart' | 'recordingStop' | 'success' | 'warning';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}
