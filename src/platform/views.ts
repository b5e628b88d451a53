import type { ComponentType, PropsWithChildren, Ref } from 'react';

import type { InterfaceLanguage } from '../domain/language/language';
import type { IsoDate } from '../domain/time/time';

export interface CameraHandle {
  /** Resolves with the URI of a temporary full-size picture. */
  takePicture(): Promise<string>;
}

/** The preview fills its parent. */
export interface CameraPreviewProps {
  readonly ref: Ref<CameraHandle>;
  readonly onReady: () => void;
  /** Receives a QR code's unparsed text, repeatedly while the code is in view. */
  readonly onQrCode?: (payload: string) => void;
}

/** Mounted while a date is being chosen: an inline calendar on iOS, a dialog on Android. */
export interface DatePickerProps {
  readonly value: IsoDate;
  readonly minimumDate?: IsoDate;
  readonly language: InterfaceLanguage;
  readonly onSelect: (date: IsoDate) => void;
  readonly onDismiss: () => void;
}

/** How the navigator presents forms and pickers. */
interface SheetPresenter {
  readonly presentation: 'formSheet' | 'transparentModal';
  /** Wraps the content of each sheet route. */
  readonly Frame: ComponentType<PropsWithChildren>;
  /** Time that a closing sheet needs before another system view can be presented. */
  readonly dismissalDurationMs: number;
}

/** Views that only the phone's operating system can draw. */
export interface PlatformViews {
  readonly CameraPreview: ComponentType<CameraPreviewProps>;
  readonly DatePicker: ComponentType<DatePickerProps>;
  readonly sheetPresenter: SheetPresenter;
}
