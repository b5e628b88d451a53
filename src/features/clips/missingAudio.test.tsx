import { screen } from '@testing-library/react-native';

import { createTestContext } from '../../../test/createTestContext';
import { createTestClip, createTestVisit } from '../../../test/factories/records';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

async function renderClipWithoutAudio() {
  const context = await createTestContext();
  const { id: visitId } = await createTestVisit(context.database, { status: 'finished' });
  await createTestClip(context.database, { visitId, status: 'done', transcript: '你好' });
  await renderApp(context, { name: 'VisitReview', params: { visitId } });
  await screen.findByText('Audio isn’t on this phone');
}

test('a clip without its audio file has no player', async () => {
  await renderClipWithoutAudio();

  expect(screen.queryByLabelText('Play recording')).toBeNull();
});

test('a clip without its audio file cannot be transcribed again', async () => {
  await renderClipWithoutAudio();

  await pressButton('Recording options');
  await pressButton('Transcribe again');
  await pressButton('OK');

  expect(screen.queryByText('Language spoken')).toBeNull();
});
