import { waitFor } from '@testing-library/react-native';

import { openImportedShow } from '../../../test/openImportedShow';
import { pressButton } from '../../../test/pressButton';

test('shares a show as a pack from its menu', async () => {
  const { platform } = await openImportedShow();

  await pressButton('Show options');
  await pressButton(/Share as a pack/);

  await waitFor(() =>
    expect(platform.shareSheet.sharedFiles).toMatchObject([
      { name: 'Osaka Parts Fair.json', mimeType: 'application/json' },
    ]),
  );
});
