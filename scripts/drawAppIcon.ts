// Renders the app's icons into assets/. Run with `npx tsx scripts/drawAppIcon.ts`.
import path from 'node:path';

import sharp from 'sharp';

import { darkTheme, lightTheme } from '../src/ui/tokens';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');
const ICON_SIZE = 1024;
/** Keeps the pin inside the central 66 dp of Android's 108 dp adaptive icon. */
const ADAPTIVE_ICON_SCALE = 0.64;
const BOOTH_INDEXES = [-2, -1, 0, 1, 2];
const WAVEFORM_BAR_LENGTHS = [44, 150, 250, 130, 56];

const { surfaceInverse: backgroundColor, target: pinColor } = lightTheme.colors;

function drawBooths(): string {
  const booths = BOOTH_INDEXES.flatMap((rowIndex) =>
    BOOTH_INDEXES.map(
      (columnIndex) =>
        `<rect x="${columnIndex * 400 - 180}" y="${rowIndex * 330 - 145}" width="360" height="290" rx="60"/>`,
    ),
  );
  return `<g transform="rotate(-6)" fill="${darkTheme.colors.surfaceMuted}">${booths.join('')}</g>`;
}

function drawPin(): string {
  const bars = WAVEFORM_BAR_LENGTHS.map(
    (length, index) => `M${(index - 2) * 80} ${-70 - length / 2}v${length}`,
  );
  return `
    <path d="M-28 354C-110 284-276 130-276-70a276 276 0 0 1 552 0C276 130 110 284 28 354q-28 23-56 0Z"
      fill="${pinColor}" stroke="${backgroundColor}" stroke-width="64" paint-order="stroke"/>
    <path d="${bars.join('')}" stroke="${backgroundColor}" stroke-width="46" stroke-linecap="round"/>`;
}

/** `content` uses coordinates whose origin is the centre of the image. */
function renderSvg(content: string): sharp.Sharp {
  const viewBox = [-ICON_SIZE / 2, -ICON_SIZE / 2, ICON_SIZE, ICON_SIZE].join(' ');
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`),
  );
}

async function writeIcons(): Promise<void> {
  const bounds = 'x="-50%" y="-50%" width="100%" height="100%"';
  const foreground = drawBooths() + drawPin();
  const icon = `<rect ${bounds} fill="${backgroundColor}"/>${foreground}`;
  const imagesByFileName = {
    // App Store Connect rejects an icon that has an alpha channel.
    'icon.png': renderSvg(icon).removeAlpha(),
    'adaptive-icon.png': renderSvg(
      `<g transform="scale(${ADAPTIVE_ICON_SCALE})">${foreground}</g>`,
    ),
    'splash-icon.png': renderSvg(
      `<clipPath id="mask"><rect ${bounds} rx="22%"/></clipPath><g clip-path="url(#mask)">${icon}</g>`,
    ),
  };
  for (const [fileName, image] of Object.entries(imagesByFileName)) {
    await image.toFile(path.join(OUTPUT_DIRECTORY, fileName));
  }
}

void writeIcons();
