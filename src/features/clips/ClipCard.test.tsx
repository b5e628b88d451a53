import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SUPPLIER_ANSWERS } from '../../../dev/fakes/supplierAnswers';
import { pressButton } from '../../../test/pressButton';
import { recordClip, renderVisitScreen, startRecording } from '../../../test/renderVisitScreen';
import { MEDIA_DIRECTORY } from '../../domain/media/mediaPaths';

const translation = SUPPLIER_ANSWERS.productRange.en;

async function renderRecordedClip(configurePlatform?) {
  const { platform } = await renderVisitScreen(configurePlatform);
  await recordClip(platform, 'Record answer', 8000);
  return platform;
}

test('Retry transcribes a failed clip', async () => {
  await renderRecordedClip(({ transcriber }) => transcriber.rejectNextCall('failed'));

  await pressButton('Retry');

  expect(await screen.findByText(translation)).toBeOnTheScreen();
});

test('Download installs a missing model and transcribes the waiting clip', async () => {
  const { network } = await renderRecordedClip(({ transcriber }) =>
    transcriber.setModelStatus('zh', 'missing'),
  );
  network.setOnline(true);

  await pressButton('Download');

  expect(await screen.findByText(translation)).toBeOnTheScreen();
});

test('Download asks for a connection when offline', async () => {
  await renderRecordedClip(({ translator }) => translator.setModelStatus('zh', 'missing'));

  await pressButton('Download');

  expect(await screen.findByText('Connect to the internet first')).toBeOnTheScreen();
});

test('a tap on the waveform plays from that position', async () => {
  const { audioPlayer } = await renderRecordedClip();
  const seekBar = screen.getByLabelText('Playback position');

  act(() => seekBar.props.onLayout({ nativeEvent: { layout: { width: 200 } } }));
  fireEvent(seekBar, 'responderRelease', { nativeEvent: { locationX: 150 } });

  await waitFor(() => expect(audioPlayer.currentRequest).toMatchObject({ startMs: 6000 }));
});

test('recording stops playback and disables it', async () => {
  const platform = await renderRecordedClip();
  await pressButton('Play recording');
  await screen.findByLabelText('Pause playback');

  await startRecording(platform);

  expect(platform.audioPlayer.currentRequest).toBeNull();
  expect(screen.getByLabelText('Play recording')).toBeDisabled();
});

test('deletes the audio file after confirmation', async () => {
  const { fileSystem } = await renderRecordedClip();

  await pressButton('Recording options');
  await pressButton('Delete recording');
  await pressButton('Delete');

  await waitFor(async () => expect(await fileSystem.listFiles(MEDIA_DIRECTORY)).toEqual([]));
});

test('a tap on a sentence plays from its start', async () => {
  const { audioPlayer } = await renderRecordedClip(({ transcriber }) =>
    transcriber.enqueueTranscript('起订量五十台。交期四周。'),
  );

  fireEvent.press(await screen.findByRole('link', { name: '交期四周。' }));

  await waitFor(() => expect(audioPlayer.currentRequest).toMatchObject({ startMs: 3000 }));
});

test('a clip with no speech can be transcribed in another language', async () => {
  await renderRecordedClip(({ transcriber }) => transcriber.enqueueTranscript(''));

  await pressButton('Try another language');
  await pressButton('Japanese');

  expect(await screen.findByText(SUPPLIER_ANSWERS.productRange.ja)).toBeOnTheScreen();
});
