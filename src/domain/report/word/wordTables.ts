import { ImageRun, type ITableOptions, Table, TableBorders, TableCell, TableRow } from 'docx';

import type { Photo } from '../../photo/photo';
import type { ReportImage } from '../reportDocument';
import { PHOTO_HEIGHT_MM, REPORT_COLORS } from '../reportStyles';
import { calculateColumnFractions, type TabularBlock, toTableBlock } from '../tableLayout';
import { createImageReference } from './wordMedia';
import { CONTENT_WIDTH_TWIPS, type ParagraphStyleId } from './wordStyles';
import { createParagraph } from './wordText';

const PHOTO_COLUMN_COUNT = 6;
const PHOTO_COLUMN_WIDTH_MM = 28.2;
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

function getColumnSpan({ widthPx, heightPx }: Photo): number {
  return widthPx > heightPx ? 2 : 1;
}

function createPhotoCell({ photo, caption }: ReportImage): TableCell {
  const columnSpan = getColumnSpan(photo);
  const maxWidthMm = columnSpan * PHOTO_COLUMN_WIDTH_MM;
  const scale =
    PIXELS_PER_MM * Math.min(maxWidthMm / photo.widthPx, PHOTO_HEIGHT_MM / photo.heightPx);
  const image = new ImageRun({
    type: 'jpg',
    data: createImageReference(photo),
    transformation: { width: photo.widthPx * scale, height: photo.heightPx * scale },
    altText: { name: caption, description: caption },
  });
  return new TableCell({
    columnSpan,
    margins: { left: 0, right: 0 },
    verticalAlign: 'bottom',
    children: [
      createParagraph('', { style: 'Label', children: [image] }),
      createParagraph(caption, { style: 'Label' }),
    ],
  });
}

/** Fills each row from the left. A landscape photo takes two columns. */
function groupIntoRows(images: readonly ReportImage[]) {
  const rows: { images: ReportImage[]; freeColumnCount: number }[] = [];
  for (const image of images) {
    const columnSpan = getColumnSpan(image.photo);
    let row = rows.at(-1);
    if (!row || row.freeColumnCount < columnSpan) {
      row = { images: [], freeColumnCount: PHOTO_COLUMN_COUNT };
      rows.push(row);
    }
    row.images.push(image);
    row.freeColumnCount -= columnSpan;
  }
  return rows;
}

/** Lays out captioned photos in a borderless grid. */
export function createPhotoTable(images: readonly ReportImage[]): Table {
  const rows = groupIntoRows(images).map((row) => {
    const children = row.images.map(createPhotoCell);
    if (row.freeColumnCount > 0)
      children.push(new TableCell({ columnSpan: row.freeColumnCount, children: [] }));
    return new TableRow({ cantSplit: true, children });
  });
  const columnFractions = Array<number>(PHOTO_COLUMN_COUNT).fill(1 / PHOTO_COLUMN_COUNT);
  return createFullWidthTable(rows, columnFractions, TableBorders.NONE);
}
