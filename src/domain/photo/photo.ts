import type { Timestamp } from '../time/time';

export const PHOTO_KINDS = ['booth', 'card', 'product', 'other'] as const;
export type PhotoKind = (typeof PHOTO_KINDS)[number];

export interface Photo {
  readonly id: string;
  readonly visitId: string;
  /** JPEG files, relative to the document directory. */
  readonly path: string;
  readonly thumbnailPath: string;
  readonly widthPx: number;
  readonly heightPx: number;
  readonly kind: PhotoKind;
  /** True once text recognition has run, whether or not it succeeded. */
  readonly isCardRead: boolean;
  readonly takenAt: Timestamp;
}

export function isUnreadCard({ kind, isCardRead }: Photo): boolean {
  return kind === 'card' && !isCardRead;
}
