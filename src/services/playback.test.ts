import { createTestPlatform } from '../../test/createTestContext';
import { buildClip } from '../../test/factories/entities';
import { createPlayback } from './playback';

async function startPlayback() {
  const platform = createTestPlatform();
  const playback = createPlayback({ platform });
  const clip = buildClip();
  await playback.playClip(clip);
  return { playback, clip, audioPlayer: platform.audioPlayer };
}

test('resumes a paused clip from its position', async () => {
  const { playback, clip, audioPlayer } = await startPlayback();
  audioPlayer.emitProgress(4000);
  playback.pausePlayback();

  await playback.playClip(clip);

  expect(audioPlayer.currentRequest.startMs).toBe(4000);
});

test('ignores late events of a replaced clip', async () => {
  const { playback, audioPlayer } = await startPlayback();
  const replacedRequest = audioPlayer.currentRequest;
  const nextClip = buildClip();
  await playback.playClip(nextClip);

  replacedRequest.onProgress(900);
  replacedRequest.onEnd();

  expect(playback.state.value).toEqual({ clipId: nextClip.id, positionMs: 0, isPlaying: true });
});

test('clears its state when the player fails', async () => {
  const { playback, clip, audioPlayer } = await startPlayback();
  audioPlayer.rejectNextCall();

  await expect(playback.playClip(clip)).rejects.toThrow('injected failure');

  expect(playback.state.value).toBeNull();
});
