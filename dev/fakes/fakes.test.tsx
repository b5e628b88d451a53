import { fireEvent, render, screen } from '@testing-library/react-native';

import { createFakePlatform } from './createFakePlatform';
import { FakeSystemUi } from './FakeSystemUi';

test.each([
  ['modelMissing', ({ transcriber }) => transcriber.setModelStatus('zh', 'missing')],
  ['unsupported', ({ transcriber }) => transcriber.setModelStatus('zh', 'unsupported')],
  ['denied', ({ permissions }) => permissions.setStatus('speech', 'denied')],
  ['failed', ({ transcriber }) => transcriber.rejectNextCall('failed')],
])('the transcriber rejects with the real error code %s', async (code, configurePlatform) => {
  const platform = createFakePlatform({});
  configurePlatform(platform);

  await expect(platform.transcriber.transcribe('clip.wav', 'zh')).rejects.toMatchObject({
    name: 'LanguageError',
    code,
  });
});

test('aborting a paused transcription rejects with cancelled', async () => {
  const { transcriber } = createFakePlatform({});
  const controller = new AbortController();
  transcriber.pauseCalls();

  const transcription = transcriber.transcribe('clip.wav', 'zh', controller.signal);
  controller.abort();

  await expect(transcription).rejects.toMatchObject({ code: 'cancelled' });
});

test('the microphone delivers no buffer after its stream stops', async () => {
  const { microphone } = createFakePlatform({});
  const onBuffer = jest.fn(() => stream.stop());
  const stream = await microphone.startStream(onBuffer);

  microphone.emitAudio(1000);

  expect(onBuffer).toHaveBeenCalledTimes(1);
});

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves a confirmation with %s', async (name, expected) => {
  const platform = createFakePlatform({});
  const confirmation = platform.dialogs.requestConfirmation({
    title: 'Delete show?',
    confirmLabel: 'Delete',
    cancelLabel: 'Cancel',
  });
  render(<FakeSystemUi platform={platform} />);

  fireEvent.press(screen.getByRole('button', { name }));

  await expect(confirmation).resolves.toBe(expected);
});
