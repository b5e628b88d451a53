import { expect } from '../preview';
import { registerScreenshots } from '../registerScreenshots';

const VIEWER = { scenario: 'trip', screen: 'PhotoViewer' } as const;

registerScreenshots('photos-viewer', VIEWER);

registerScreenshots('photos-zoomed', {
  ...VIEWER,
  runSteps: async (page, t) => {
    await page.getByRole('button', { name: t('photos.viewer.previous') }).click();
    const nextButton = page.getByRole('button', { name: t('photos.viewer.next') });
    await expect(nextButton).toBeEnabled();
    await page.mouse.dblclick(180, 300, { delay: 30 });
    await expect(nextButton).toBeDisabled();
  },
});
