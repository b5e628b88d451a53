import { useFonts } from 'expo-font';
import boldFont from 'pretendard/dist/public/static/Pretendard-Bold.otf';
import regularFont from 'pretendard/dist/public/static/Pretendard-Regular.otf';
import semiboldFont from 'pretendard/dist/public/static/Pretendard-SemiBold.otf';

import { fontFamilies } from './typography';

/** Returns true once loading has ended. After a load error, text renders in the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.regular]: regularFont,
    [fontFamilies.semibold]: semiboldFont,
    [fontFamilies.bold]: boldFont,
  });
  return isLoaded || error !== null;
}
