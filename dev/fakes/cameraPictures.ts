import type { RecognizedLine } from '../../src/domain/contact/contact';

const PIXELS_PER_UNIT = 4;
const CARD_TEXT_X = 48;
const CARD_TEXTS = [
  { text: 'Lin Wei', baselineY: 166, fontSize: 19 },
  { text: 'Export Sales Manager', baselineY: 183, fontSize: 10 },
  { text: 'Suzhou Servo Systems Co., Ltd.', baselineY: 212, fontSize: 11 },
  { text: 'Mobile: +86 138 0013 8000', baselineY: 229, fontSize: 9 },
  { text: 'Email: lin.wei@sales.example', baselineY: 242, fontSize: 9 },
  { text: 'WeChat: linwei_servo', baselineY: 255, fontSize: 9 },
];

/** The text of the card picture, with approximate boxes. */
export const CARD_LINES: readonly RecognizedLine[] = CARD_TEXTS.map(
  ({ text, baselineY, fontSize }) => ({
    text,
    box: {
      x: CARD_TEXT_X * PIXELS_PER_UNIT,
      y: (baselineY - fontSize) * PIXELS_PER_UNIT,
      width: ((text.length * fontSize) / 2) * PIXELS_PER_UNIT,
      height: fontSize * PIXELS_PER_UNIT,
    },
  }),
);

function drawCardText({ text, baselineY, fontSize }: (typeof CARD_TEXTS)[number]): string {
  return `<text x="${CARD_TEXT_X}" y="${baselineY}" font-size="${fontSize}" fill="#1b222c">${text}</text>`;
}

function createPictureUri(shapes: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600" viewBox="0 0 300 400" font-family="sans-serif">${shapes}</svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

function drawMotor(x: number, y: number, scale: number): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <ellipse cx="0" cy="44" rx="98" ry="8" opacity=".18"/>
    <rect x="-96" y="-7" width="42" height="14" rx="2" fill="#c3c9d1"/>
    <rect x="-60" y="-42" width="18" height="84" rx="4" fill="#a4adb9"/>
    <rect x="-42" y="-38" width="96" height="76" rx="3" fill="#262b33"/>
    <path d="M-42-26h96M-42 26h96" stroke="#454d59" stroke-width="3"/>
    <rect x="54" y="-32" width="32" height="64" rx="9" fill="#d5482b"/>
    <rect x="18" y="-54" width="22" height="17" rx="3" fill="#6c7683"/>
    <rect x="-24" y="-14" width="58" height="28" rx="2" fill="#e6e9ed"/>
    <path d="M-18-6h32M-18 1h46M-18 8h24" stroke="#6c7683" stroke-width="2.5"/>
  </g>`;
}

/** Drawn pictures of a fictional supplier, as data URIs of 1200 x 1600 px SVG images. */
export const PICTURE_URIS = {
  booth: createPictureUri(`
    <rect width="300" height="400" fill="#343b47"/>
    <path d="M0 30h300M0 48h300M0 48l25-18 25 18 25-18 25 18 25-18 25 18 25-18 25 18 25-18 25 18 25-18 25 18" stroke="#616b7a" stroke-width="2" fill="none"/>
    <rect y="290" width="300" height="110" fill="#7b8698"/>
    <path d="M24 290h252l24 58H0z" fill="#c9ced6"/>
    <rect x="24" y="96" width="252" height="196" fill="#f3f5f7"/>
    <rect x="16" y="84" width="268" height="52" fill="#0f6e7c"/>
    <text x="150" y="117" font-size="19" font-weight="700" fill="#fff" text-anchor="middle">SERVO SYSTEMS</text>
    <rect x="42" y="152" width="112" height="76" fill="#d3e9ec"/>${drawMotor(100, 192, 0.5)}
    <path d="M174 162h80M174 180h62M174 198h74M174 216h48" stroke="#aab3bf" stroke-width="6"/>
    <rect x="104" y="268" width="156" height="62" fill="#fff"/>
    <rect x="104" y="312" width="156" height="8" fill="#0f6e7c"/>
    ${drawMotor(146, 254, 0.32)}${drawMotor(220, 257, 0.26)}
    <circle cx="62" cy="238" r="13" fill="#e2b592"/>
    <rect x="44" y="253" width="36" height="82" rx="14" fill="#22314f"/>`),
  card: createPictureUri(`
    <rect width="300" height="400" fill="#a9825c"/>
    <path d="M0 60h300M0 150h300M0 250h300M0 345h300" stroke="#97714d" stroke-width="2"/>
    <g transform="rotate(-4 150 200)">
      <rect x="33" y="135" width="240" height="140" rx="5" opacity=".2"/>
      <rect x="30" y="130" width="240" height="140" rx="5" fill="#fff"/>
      <circle cx="238" cy="162" r="12" fill="none" stroke="#0f6e7c" stroke-width="6"/>
      <path d="M48 194h204" stroke="#0f6e7c"/>${CARD_TEXTS.map(drawCardText).join('')}
    </g>`),
  product: createPictureUri(`
    <rect width="300" height="400" fill="#d3e2e6"/>
    <rect y="222" width="300" height="178" fill="#f4f6f8"/>${drawMotor(156, 196, 1.3)}
    <rect x="95" y="288" width="110" height="36" rx="3" fill="#0f6e7c"/>
    <text x="150" y="311" font-size="13" font-weight="700" fill="#fff" text-anchor="middle">SV-80 750 W</text>`),
} as const;
