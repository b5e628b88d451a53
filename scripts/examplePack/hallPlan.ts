import sharp from 'sharp';

const PLAN_WIDTH_PX = 1600;
const PLAN_HEIGHT_PX = 1200;
const ROW_LETTERS = ['A', 'B', 'C', 'D', 'E', 'F'];
const COLUMN_COUNT = 12;
const BOOTH_WIDTH_PX = 104;
const BOOTH_HEIGHT_PX = 116;
const AISLE_WIDTH_PX = 60;
const BLOCK_COLUMN_COUNT = 3;
const BLOCK_ROW_COUNT = 2;
const FIRST_BOOTH_CENTER = { x: 138, y: 228 };

/** `x` and `y` are the booth's centre in plan pixels. */
export interface Booth {
  readonly code: string;
  readonly x: number;
  readonly y: number;
}

export function layOutBooths(hallNumber: number): Booth[] {
  return ROW_LETTERS.flatMap((rowLetter, rowIndex) =>
    Array.from({ length: COLUMN_COUNT }, (_, columnIndex) => ({
      code: `${hallNumber}${rowLetter}${String(columnIndex + 1).padStart(2, '0')}`,
      x:
        FIRST_BOOTH_CENTER.x +
        columnIndex * BOOTH_WIDTH_PX +
        Math.floor(columnIndex / BLOCK_COLUMN_COUNT) * AISLE_WIDTH_PX,
      y:
        FIRST_BOOTH_CENTER.y +
        rowIndex * BOOTH_HEIGHT_PX +
        Math.floor(rowIndex / BLOCK_ROW_COUNT) * AISLE_WIDTH_PX,
    })),
  );
}

function drawBooth({ code, x, y }: Booth, fillColor: string): string {
  return `<rect x="${x - BOOTH_WIDTH_PX / 2}" y="${y - BOOTH_HEIGHT_PX / 2}" width="${BOOTH_WIDTH_PX}" height="${BOOTH_HEIGHT_PX}" fill="${fillColor}" stroke="#8791a3" stroke-width="2"/>
    <text x="${x}" y="${y + 46}" font-size="20">${code}</text>`;
}

function drawFacility(label: string, x: number): string {
  return `<rect x="${x - 130}" y="1060" width="260" height="90" rx="10" fill="#eaecf1"/>
    <text x="${x}" y="1114" font-size="26">${label}</text>`;
}

/** Returns a PNG image. */
export function drawHallPlan(
  title: string,
  booths: readonly Booth[],
  boothColor: string,
): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PLAN_WIDTH_PX}" height="${PLAN_HEIGHT_PX}" font-family="sans-serif" text-anchor="middle" fill="#3b4454">
    <rect width="100%" height="100%" fill="#fff"/>
    <path d="M680 1176H24V24H1576V1176H920" fill="none" stroke="#3b4454" stroke-width="8"/>
    <text x="800" y="112" font-size="46" font-weight="700">${title}</text>
    ${booths.map((booth) => drawBooth(booth, boothColor)).join('')}
    ${drawFacility('Café', 216)}${drawFacility('Information', 506)}
    ${drawFacility('Meeting rooms', 1094)}${drawFacility('Toilets', 1384)}
    <path d="M800 1070l32 44h-64z"/>
    <text x="800" y="1156" font-size="28" font-weight="700">Entrance</text>
  </svg>`;
  return sharp(Buffer.from(svg)).png({ colours: 16, dither: 0 }).toBuffer();
}
