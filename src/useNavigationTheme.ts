import type { Theme as NavigationTheme } from '@react-navigation/native';

import { fontFamilies, useTheme } from './ui';

// Each family has one weight, so a numeric fontWeight would make Android fall back to Roboto.
const NAVIGATION_FONTS: NavigationTheme['fonts'] = {
  regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
  medium: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
  bold: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
  heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
};

export function useNavigationTheme(): NavigationTheme {
  const { colors, isDark } = useTheme();
  return {
    dark: isDark,
    fonts: NAVIGATION_FONTS,
    colors: {
      primary: colors.textPrimary,
      background: colors.background,
      card: colors.background,
      text: colors.textPrimary,
      border: colors.border,
      notification: colors.danger,
    },
  };
}
