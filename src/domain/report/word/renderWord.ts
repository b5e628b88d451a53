import {
  CheckBox,
  Document,
  type FileChild,
  Footer,
  Packer,
  PageNumber,
  Tab,
  Table,
  TextRun,
} from 'docx';

import { splitPrintableLines } from '../plainText';
import type { ReportBlock, ReportDocument } from '../reportDocument';
import { embedJpegs } from './wordMedia';
import { A4_PAGE, createWordStyles, LIST_INDENT } from './wordStyles';
import { createPhotoTable, createTextTable } from './wordTables';
import { createParagraph } from './wordText';

const HEADING_STYLES = { 1: 'Title', 2: 'Heading1', 3: 'Heading2', 4: 'Heading3' } as const;
const BULLET_NUMBERING = { reference: 'bullets', level: 0 };
const BULLET_LEVEL = {
  level: 0,
  format: 'bullet',
  text: '•',
  style: { paragraph: { indent: LIST_INDENT } },
} as const;

function convertBlock(block: ReportBlock, previousBlock: ReportBlock | undefined): FileChild[] {
  const options = {
    language: block.language,
    // A paragraph that holds only a break would add an empty page after a full one.
    pageBreakBefore: previousBlock?.type === 'pageBreak' || undefined,
  };
  switch (block.type) {
    case 'heading':
      return [createParagraph(block.text, { ...options, heading: HEADING_STYLES[block.level] })];
    case 'paragraph':
      return [createParagraph(block.text, { ...options, style: 'Normal' })];
    case 'caption': {
      const keepNext = previousBlock?.type === 'heading';
      return [createParagraph(block.text, { ...options, style: 'Caption', keepNext })];
    }
    case 'list':
      return block.items.map((text) =>
        createParagraph(text, {
          language: block.language,
          style: 'ListBullet',
          numbering: BULLET_NUMBERING,
        }),
      );
    case 'checklist':
      return block.items.map(({ text, isDone }) =>
        createParagraph(text, {
          language: block.language,
          style: 'ListBullet',
          children: [new CheckBox({ checked: isDone }), new TextRun({ children: [new Tab()] })],
        }),
      );
    case 'table':
    case 'facts':
    case 'figures':
      return [createTextTable(block)];
    case 'images':
      return [createPhotoTable(block.images)];
    case 'pageBreak':
      return [];
  }
}

/** Inserts an empty paragraph between adjacent tables, which Word would otherwise merge. */
function separateTables(children: readonly FileChild[]): FileChild[] {
  return children.flatMap((child, index) =>
    child instanceof Table && children[index - 1] instanceof Table
      ? [createParagraph('', { style: 'TableText' }), child]
      : [child],
  );
}

function createFooter(): Footer {
  const pageNumber = new TextRun({ children: [PageNumber.CURRENT, ' / ', PageNumber.TOTAL_PAGES] });
  return new Footer({
    children: [createParagraph('', { style: 'Label', children: [pageNumber] })],
  });
}

/** Renders a .docx file that is formatted through named styles, so that it stays editable. */
export async function renderWord(
  { title, blocks }: ReportDocument,
  jpegsByImagePath: ReadonlyMap<string, Uint8Array>,
): Promise<Uint8Array> {
  const children = blocks.flatMap((block, index) => convertBlock(block, blocks[index - 1]));
  const document = new Document({
    title: splitPrintableLines(title).join(' '),
    creator: '',
    lastModifiedBy: '',
    styles: createWordStyles(),
    numbering: { config: [{ reference: BULLET_NUMBERING.reference, levels: [BULLET_LEVEL] }] },
    sections: [
      {
        properties: { page: A4_PAGE },
        footers: { default: createFooter() },
        children: separateTables(children),
      },
    ],
  });
  return embedJpegs(await Packer.pack(document, 'uint8array'), jpegsByImagePath);
}
