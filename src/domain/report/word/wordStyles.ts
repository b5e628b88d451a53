import {
  convertMillimetersToTwip,
  type IParagraphStylePropertiesOptions,
  type IStylesOptions,
} from 'docx';

import { PAGE_MARGIN_MM, REPORT_COLORS } from '../reportStyles';

// Font sizes are in half-points, border sizes in eighths of a point, and other lengths in twips.

const { text, secondaryText, accent, highlight } = REPORT_COLORS;
const PAGE_MARGIN = convertMillimetersToTwip(PAGE_MARGIN_MM);

export const A4_PAGE = {
  size: { width: 11_906, height: 16_838 },
  margin: {
    top: PAGE_MARGIN,
    right: PAGE_MARGIN,
    bottom: PAGE_MARGIN,
    left: PAGE_MARGIN,
    footer: 400,
  },
};
export const CONTENT_WIDTH_TWIPS = A4_PAGE.size.width - 2 * PAGE_MARGIN;
export const LIST_INDENT = { left: 284, hanging: 284 };

export const EAST_ASIAN_RUN_OPTIONS = {
  ko: { font: { eastAsia: 'Malgun Gothic' }, language: { eastAsia: 'ko-KR' } },
  zh: { font: { eastAsia: 'Microsoft YaHei' }, language: { eastAsia: 'zh-CN' } },
  ja: { font: { eastAsia: 'Yu Gothic' }, language: { eastAsia: 'ja-JP' } },
};

const CELL_PARAGRAPH = { spacing: { after: 0, line: 240, lineRule: 'auto' } } as const;
const CENTERED_PARAGRAPH = { ...CELL_PARAGRAPH, alignment: 'center' } as const;

const PARAGRAPH_STYLES = {
  Caption: { name: 'caption', run: { size: 17, color: secondaryText } },
  ListBullet: { name: 'List Bullet', paragraph: { spacing: { after: 30 }, indent: LIST_INDENT } },
  TableText: { name: 'Table Text', run: { size: 17 }, paragraph: CELL_PARAGRAPH },
  TableHeading: {
    name: 'Table Heading',
    run: { size: 16, bold: true, color: secondaryText },
    paragraph: { ...CELL_PARAGRAPH, keepNext: true },
  },
  Label: { name: 'Label', run: { size: 16, color: secondaryText }, paragraph: CENTERED_PARAGRAPH },
  KeyFigure: { name: 'Key Figure', run: { size: 36, bold: true }, paragraph: CENTERED_PARAGRAPH },
};

export type ParagraphStyleId = 'Normal' | keyof typeof PARAGRAPH_STYLES;

function createHeadingStyle(
  size: number,
  before: number,
  after: number,
  paragraph: IParagraphStylePropertiesOptions,
  color = text,
) {
  return {
    run: { size, color, bold: true },
    paragraph: { ...paragraph, keepNext: true, keepLines: true, spacing: { before, after } },
  };
}

export function createWordStyles(): IStylesOptions {
  const korean = EAST_ASIAN_RUN_OPTIONS.ko;
  return {
    default: {
      document: {
        run: {
          size: 19,
          font: { ascii: 'Arial', hAnsi: 'Arial', ...korean.font },
          language: { value: 'en-GB', ...korean.language },
        },
        // Without lineRule, LibreOffice uses an exact line height, which crops inline photos.
        paragraph: {
          spacing: { after: 80, line: 252, lineRule: 'auto' },
          // Korean attaches units and particles to digits and Latin letters without a space.
          autoSpaceEastAsianText: false,
          autoSpaceLatinAndEastAsianText: false,
        },
      },
      title: createHeadingStyle(42, 0, 80, {}),
      heading1: createHeadingStyle(27, 400, 160, {
        outlineLevel: 0,
        border: { bottom: { style: 'single', size: 10, space: 3, color: text } },
      }),
      heading2: createHeadingStyle(23, 320, 80, {
        outlineLevel: 1,
        indent: { left: 180 },
        border: { left: { style: 'single', size: 24, space: 6, color: highlight } },
      }),
      heading3: createHeadingStyle(17, 160, 60, { outlineLevel: 2 }, accent),
    },
    paragraphStyles: [
      { id: 'Normal', name: 'Normal', quickFormat: true },
      ...Object.entries(PARAGRAPH_STYLES).map(([id, style]) => ({
        id,
        basedOn: 'Normal',
        ...style,
      })),
    ],
  };
}
