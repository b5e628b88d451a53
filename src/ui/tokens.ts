const lightColors = {
  background: '#F4F5F7',
  surface: '#FFFFFF',
  surfaceMuted: '#EAECF1',
  surfaceInverse: '#11151C',
  border: '#E2E5EB',
  /** Outline of a control that has no fill: an unchecked box, an empty star. */
  borderStrong: '#7F8899',
  trackOnInverse: '#3A4252',
  textPrimary: '#11151C',
  textSecondary: '#596273',
  textOnInverse: '#FFFFFF',
  textSecondaryOnInverse: '#AEB6C6',
  /** Text on `accentFill` and `dangerFill`. */
  textOnFill: '#FFFFFF',
  textOnTarget: '#11151C',
  accent: '#1F4FE0',
  accentFill: '#1F4FE0',
  accentSubtle: '#E8EEFF',
  target: '#FFC531',
  targetText: '#7A5600',
  targetSubtle: '#FFF4D1',
  success: '#0E7553',
  successSubtle: '#DFF5EC',
  danger: '#C9271B',
  dangerFill: '#C9271B',
  dangerSubtle: '#FEECEA',
  /** Backdrop of the camera preview and of full-screen photos. */
  mediaBackground: '#000000',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

export type ColorName = keyof typeof lightColors;
type Colors = Readonly<Record<ColorName, string>>;

const darkColors: Colors = {
  ...lightColors,
  background: '#0B0D12',
  surface: '#171B23',
  surfaceMuted: '#232936',
  surfaceInverse: '#232936',
  border: '#2A3140',
  textPrimary: '#F2F4F8',
  textSecondary: '#9BA5B7',
  accent: '#8FABFF',
  accentFill: '#3563F0',
  accentSubtle: '#1A2547',
  targetText: '#FFD666',
  targetSubtle: '#382C08',
  success: '#4FD6A4',
  successSubtle: '#0F3328',
  danger: '#FF8177',
  dangerSubtle: '#3D1714',
};

export interface Theme {
  readonly isDark: boolean;
  readonly colors: Colors;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };
export const darkTheme: Theme = { isDark: true, colors: darkColors };

export interface ColorPair {
  readonly foreground: ColorName;
  /** Transparent when omitted. */
  readonly background?: ColorName;
}

export const tones = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  accent: { foreground: 'accent', background: 'accentSubtle' },
  success: { foreground: 'success', background: 'successSubtle' },
  warning: { foreground: 'targetText', background: 'targetSubtle' },
  danger: { foreground: 'danger', background: 'dangerSubtle' },
  target: { foreground: 'textOnTarget', background: 'target' },
} as const satisfies Record<string, ColorPair>;

export type Tone = keyof typeof tones;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { card: 18, button: 14, badge: 10, full: 999 } as const;
export const shadows = { floating: '0 6px 20px rgba(17, 21, 28, 0.22)' } as const;

export const SCREEN_MARGIN = spacing.lg;
export const MIN_TOUCH_SIZE = 44;
export const TRANSITION_DURATION_MS = 200;
