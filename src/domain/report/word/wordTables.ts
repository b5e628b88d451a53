import { ImageRun, type ITableOptions, Table, TableBorders, TableCell, TableRow } from 'docx';

import { getImagePath, type ReportImage } from '../reportDocument';
import { PHOTO_HEIGHT_MM, REPORT_COLORS } from '../reportStyles';
import { calculateColumnFractions, type TabularBlock, toTableBlock } from '../tableLayout';
import { CONTENT_WIDTH_TWIPS, type ParagraphStyleId } from './wordStyles';
import { createParagraph } from './wordText';

const PHOTO_COLUMN_FRACTIONS = [1 / 3, 1 / 3, 1 / 3];
const MAX_PHOTO_WIDTH_MM = 56;
const PIXELS_PER_MM = 96 / 25.4;

const CELL_MARGINS_TWIPS = { top: 60, right: 90, bottom: 60, left: 90 };
const CELL_SHADING = { type: 'clear', fill: REPORT_COLORS.fill } as const;
const ROW_BORDER = { style: 'single', size: 4, color: REPORT_COLORS.border } as const;
const ROW_BORDERS = { ...TableBorders.NONE, bottom: ROW_BORDER, insideHorizontal: ROW_BORDER };

function createFullWidthTable(
  rows: readonly TableRow[],
  columnFractions: readonly number[],
  borders: ITableOptions['borders'],
): Table {
  return new Table({
    rows,
    borders,
    layout: 'fixed',
    width: { type: 'dxa', size: CONTENT_WIDTH_TWIPS },
    columnWidths: columnFractions.map((fraction) => Math.round(fraction * CONTENT_WIDTH_TWIPS)),
    margins: CELL_MARGINS_TWIPS,
  });
}

function getCellStyle({ type }: TabularBlock, isHeader: boolean): ParagraphStyleId {
  if (type === 'figures') return isHeader ? 'Label' : 'KeyFigure';
  return isHeader ? 'TableHeading' : 'TableText';
}

function createTextCell(text: string, block: TabularBlock, isHeader: boolean): TableCell {
  return new TableCell({
    shading: isHeader || block.type === 'figures' ? CELL_SHADING : undefined,
    children: [
      createParagraph(text, { style: getCellStyle(block, isHeader), language: block.language }),
    ],
  });
}

export function createTextTable(block: TabularBlock): Table {
  const table = toTableBlock(block);
  const hasHeaderRow = block.type !== 'facts';
  const rows = (hasHeaderRow ? [table.header, ...table.rows] : table.rows).map(
    (row, rowIndex) =>
      new TableRow({
        cantSplit: true,
        tableHeader: (hasHeaderRow && rowIndex === 0) || undefined,
        children: row.map((text, columnIndex) =>
          createTextCell(text, block, (hasHeaderRow ? rowIndex : columnIndex) === 0),
        ),
      }),
  );
  const borders = block.type === 'figures' ? TableBorders.NONE : ROW_BORDERS;
  return createFullWidthTable(rows, calculateColumnFractions(table), borders);
}

function createPhotoCell(
  { photo, caption }: ReportImage,
  jpegsByImagePath: ReadonlyMap<string, Uint8Array>,
): TableCell {
  const data = jpegsByImagePath.get(getImagePath(photo));
  if (!data) throw new Error(`jpegsByImagePath has no entry for photo ${photo.id}`);
  const scale =
    PIXELS_PER_MM * Math.min(MAX_PHOTO_WIDTH_MM / photo.widthPx, PHOTO_HEIGHT_MM / photo.heightPx);
  const image = new ImageRun({
    type: 'jpg',
    data,
    transformation: { width: photo.widthPx * scale, height: photo.heightPx * scale },
    altText: { name: caption, description: caption },
  });
  return new TableCell({
    verticalAlign: 'bottom',
    children: [
      createParagraph('', { style: 'Label', children: [image] }),
      createParagraph(caption, { style: 'Label' }),
    ],
  });
}

/** Lays out captioned photos in a borderless grid. */
export function createPhotoTable(
  images: readonly ReportImage[],
  jpegsByImagePath: ReadonlyMap<string, Uint8Array>,
): Table {
  const rows: TableRow[] = [];
  for (
    let startIndex = 0;
    startIndex < images.length;
    startIndex += PHOTO_COLUMN_FRACTIONS.length
  ) {
    const children = PHOTO_COLUMN_FRACTIONS.map((_, columnIndex) => {
      const image = images[startIndex + columnIndex];
      return image ? createPhotoCell(image, jpegsByImagePath) : new TableCell({ children: [] });
    });
    rows.push(new TableRow({ cantSplit: true, children }));
  }
  return createFullWidthTable(rows, PHOTO_COLUMN_FRACTIONS, TableBorders.NONE);
}
