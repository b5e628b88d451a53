import { createAudioPlayer as createNativePlayer } from 'expo-audio';

import { MS_PER_SECOND } from '../domain/time/time';
import type { AudioPlayer, PlaybackRequest } from '../platform/AudioPlayer';
import { enablePlaybackMode } from './enablePlaybackMode';

const PROGRESS_INTERVAL_MS = 100;

/** Returns the function that stops the playback. Stopping before the start also calls `onStart`. */
function startPlayback(
  request: PlaybackRequest,
  onStart: () => void,
  onStartError: (error: unknown) => void,
): () => void {
  let state: 'loading' | 'starting' | 'playing' | 'stopped' = 'loading';

  const player = createNativePlayer(request.uri, {
    updateInterval: PROGRESS_INTERVAL_MS,
    // Otherwise iOS deactivates the session 100 ms after a pause, which ends a new recording.
    keepAudioSessionActive: true,
  });

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    const isInterrupted = state === 'playing' && !status.playing && !status.isBuffering;
    if (status.error && state !== 'playing') {
      failPlayback(new Error(`Audio player failed to load: ${status.error}`));
    } else if (status.error || status.didJustFinish || isInterrupted) {
      stopPlayback();
      request.onEnd();
    } else if (status.playing) {
      state = 'playing';
      onStart();
      request.onProgress(status.currentTime * MS_PER_SECOND);
    } else if (status.isLoaded && state === 'loading') {
      state = 'starting';
      seekAndPlay().catch(failPlayback);
    }
  });

  async function seekAndPlay() {
    await player.seekTo(request.startMs / MS_PER_SECOND, 0, 0);
    if (state !== 'starting') return;
    await enablePlaybackMode();
    if (state === 'starting') player.play();
  }

  function failPlayback(error: unknown) {
    onStartError(error);
    stopPlayback();
  }

  function stopPlayback() {
    if (state === 'stopped') return;
    state = 'stopped';
    subscription.remove();
    player.pause();
    player.remove();
    player.release();
    onStart();
  }

  return stopPlayback;
}

export function createAudioPlayer(): AudioPlayer {
  let stopPlayback: (() => void) | undefined;

  return {
    play: (request) =>
      new Promise((resolve, reject) => {
        stopPlayback?.();
        stopPlayback = startPlayback(request, resolve, reject);
      }),
    stop: () => stopPlayback?.(),
  };
}
