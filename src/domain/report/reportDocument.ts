import type { InterfaceLanguage, Language } from '../language/language';
import type { Photo } from '../photo/photo';

export interface ReportImage {
  readonly photo: Photo;
  readonly caption: string;
}

interface LabeledValue {
  readonly label: string;
  readonly value: string;
}

type BlockContent =
  | { readonly type: 'heading'; readonly level: 1 | 2 | 3 | 4; readonly text: string }
  | { readonly type: 'paragraph'; readonly text: string }
  | { readonly type: 'caption'; readonly text: string }
  | { readonly type: 'list'; readonly items: readonly string[] }
  | { readonly type: 'checklist'; readonly items: readonly { text: string; isDone: boolean }[] }
  /** One row for each item, with the label beside the value. */
  | { readonly type: 'facts'; readonly items: readonly LabeledValue[] }
  /** One column for each item, with the label above a large value. */
  | { readonly type: 'figures'; readonly items: readonly LabeledValue[] }
  | {
      readonly type: 'table';
      readonly header: readonly string[];
      readonly rows: readonly (readonly string[])[];
      /** Relative column widths. When omitted, they are calculated from the content. */
      readonly columnWeights?: readonly number[];
    }
  | { readonly type: 'images'; readonly images: readonly ReportImage[] }
  | { readonly type: 'pageBreak' };

/**
 * Every string in a block is plain text. Each renderer escapes it for its own format. `language`
 * selects the regional forms of the block's Han characters.
 */
export type ReportBlock = BlockContent & { readonly language?: Language };

export type BlockOfType<Type extends ReportBlock['type']> = Extract<ReportBlock, { type: Type }>;

/** In a workbook, a `yyyy-MM-dd` string becomes a date. */
export type CellValue = string | number | null;

export interface ReportSheet {
  readonly name: string;
  /** The first row is the header. */
  readonly rows: readonly (readonly CellValue[])[];
}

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

function isEmptyImageBlock(block: ReportBlock | undefined): boolean {
  return block?.type === 'images' && block.images.length === 0;
}

/** Keeps the photos that satisfy `isIncluded`. A block with none is removed with its field heading. */
export function filterDocumentPhotos(
  document: ReportDocument,
  isIncluded: (photo: Photo) => boolean,
): ReportDocument {
  const blocks = document.blocks
    .map((block) =>
      block.type === 'images'
        ? { ...block, images: block.images.filter(({ photo }) => isIncluded(photo)) }
        : block,
    )
    .filter((block, index, allBlocks) => {
      const isFieldHeading = block.type === 'heading' && block.level === 4;
      return !isEmptyImageBlock(isFieldHeading ? allBlocks[index + 1] : block);
    });
  return { ...document, blocks };
}
