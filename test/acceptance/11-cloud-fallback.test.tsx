import { act, screen, waitFor } from '@testing-library/react-native';

import { getVisit } from '../../src/database/visits';
import { enableCloudSummary } from '../enableCloudSummary';
import { pressButton } from '../pressButton';
import { recordClip, renderVisitScreen } from '../renderVisitScreen';

test('a 503 from the AI service leaves the device summary and shows a toast', async () => {
  const { database, platform, visit } = await renderVisitScreen();
  await act(() => enableCloudSummary({ database, platform }));
  platform.summaryService.rejectNextCall(503);
  await recordClip(platform);

  await pressButton('Finish visit');

  await waitFor(() =>
    expect(platform.toaster.toasts.at(-1)?.title).toBe('cloud summary unavailable'),
  );
  expect(await screen.findByText('Made on this phone')).toBeOnTheScreen();
  expect((await getVisit(database, visit.id)).summary.source).toBe('device');
  expect(platform.summaryService.calls).toHaveLength(1);
});
