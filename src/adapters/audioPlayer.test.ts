import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { createAudioPlayer as createNativePlayer } from 'expo-audio';

import { createAudioPlayer } from './audioPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

function requestPlayback() {
  let statusListener;
  const nativePlayer = {
    addListener(_eventName, listener) {
      statusListener = listener;
      return { remove: () => (statusListener = undefined) };
    },
    seekTo: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  createNativePlayer.mockReturnValue(nativePlayer);
  const request = {
    uri: 'file:///clip.wav',
    startMs: 1500,
    onProgress: jest.fn(),
    onEnd: jest.fn(),
  };
  const audioPlayer = createAudioPlayer();
  const playResult = audioPlayer.play(request);
  const emitStatus = (status) => statusListener?.({ isLoaded: true, currentTime: 0, ...status });
  return { audioPlayer, nativePlayer, request, playResult, emitStatus };
}

test('plays from startMs once the file is loaded', async () => {
  const { nativePlayer, emitStatus } = requestPlayback();

  emitStatus({ playing: false });
  await flushMicrotasks();

  expect(nativePlayer.seekTo).toHaveBeenCalledWith(1.5, 0, 0);
  expect(nativePlayer.play).toHaveBeenCalledTimes(1);
});

test('reports progress in milliseconds', () => {
  const { request, emitStatus } = requestPlayback();

  emitStatus({ playing: true, currentTime: 2.5 });

  expect(request.onProgress).toHaveBeenCalledWith(2500);
});

test.each([
  ['the end of the file', { didJustFinish: true }, 1],
  ['a system interruption', { playing: false }, 1],
  ['a decoding error', { error: 'Source error' }, 1],
  ['buffering', { playing: false, isBuffering: true }, 0],
])('after %s, status %j calls onEnd %i times', (_name, status, expectedCallCount) => {
  const { request, emitStatus } = requestPlayback();
  emitStatus({ playing: true });

  emitStatus(status);

  expect(request.onEnd).toHaveBeenCalledTimes(expectedCallCount);
});

test('rejects and releases the player when the file cannot be loaded', async () => {
  const { nativePlayer, playResult, emitStatus } = requestPlayback();

  emitStatus({ isLoaded: false, error: 'Cannot open' });

  await expect(playResult).rejects.toThrow('Cannot open');
  expect(nativePlayer.release).toHaveBeenCalledTimes(1);
});

test('never starts when stop is called during the seek', async () => {
  const { audioPlayer, nativePlayer, request, playResult, emitStatus } = requestPlayback();
  emitStatus({ playing: false });

  audioPlayer.stop();
  await playResult;
  await flushMicrotasks();

  expect(nativePlayer.play).not.toHaveBeenCalled();
  expect(request.onEnd).not.toHaveBeenCalled();
});
