import type { InterfaceLanguage } from '../language/language';
import type { Photo } from '../photo/photo';

export interface ReportImage {
  readonly photo: Photo;
  readonly caption: string;
}

/** Every string in a block is plain text. Each renderer escapes it for its own format. */
export type ReportBlock =
  | { readonly type: 'heading'; readonly level: 1 | 2 | 3 | 4; readonly text: string }
  | { readonly type: 'paragraph'; readonly text: string }
  | { readonly type: 'caption'; readonly text: string }
  | { readonly type: 'list'; readonly items: readonly string[] }
  | { readonly type: 'checklist'; readonly items: readonly { text: string; isDone: boolean }[] }
  | {
      readonly type: 'table';
      readonly header: readonly string[];
      readonly rows: readonly (readonly string[])[];
    }
  | { readonly type: 'images'; readonly images: readonly ReportImage[] };

/** A report's content in reading order, independent of the output format. */
export interface ReportDocument {
  readonly title: string;
  readonly language: InterfaceLanguage;
  readonly blocks: readonly ReportBlock[];
}

export function listDocumentPhotos(document: ReportDocument): Photo[] {
  return document.blocks.flatMap((block) =>
    block.type === 'images' ? block.images.map((image) => image.photo) : [],
  );
}

/** Returns the photo's path relative to the Markdown file. */
export function getImagePath(photo: Photo): string {
  return `photos/${photo.id}.jpg`;
}
