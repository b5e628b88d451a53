import { buttonVariants } from './Button';
import { darkTheme, lightTheme, tones } from './tokens';

/** Relative luminance as defined by WCAG 2. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background })),
  );
}

const TEXT_PAIRS = [
  ...combineColors(
    ['textPrimary', 'textSecondary', 'accent', 'targetText', 'success', 'danger'],
    ['background', 'surface', 'surfaceMuted'],
  ),
  ...combineColors(
    ['textPrimary', 'textSecondary'],
    ['accentSubtle', 'targetSubtle', 'successSubtle', 'dangerSubtle'],
  ),
  ...combineColors(['textOnInverse', 'textSecondaryOnInverse'], ['surfaceInverse']),
  ...Object.values(tones),
  ...Object.values(buttonVariants).filter((variant) => 'background' in variant),
];

const GRAPHIC_PAIRS = [
  ...combineColors(['borderStrong', 'accentFill'], ['background', 'surface']),
  { foreground: 'accent', background: 'border' },
  { foreground: 'target', background: 'trackOnInverse' },
];

test('calculates a contrast ratio of 21 for black on white', () => {
  expect(calculateContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors }) => {
  function findPairsBelowRatio(pairs, minRatio) {
    return pairs.filter(
      ({ foreground, background }) =>
        calculateContrastRatio(colors[foreground], colors[background]) < minRatio,
    );
  }

  test('text has a contrast ratio of at least 4.5', () => {
    expect(findPairsBelowRatio(TEXT_PAIRS, 4.5)).toEqual([]);
  });

  test('control outlines and progress bars have a contrast ratio of at least 3', () => {
    expect(findPairsBelowRatio(GRAPHIC_PAIRS, 3)).toEqual([]);
  });
});
