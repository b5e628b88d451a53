import { BehaviorSubject } from 'rxjs';

import type { Clip } from '../domain/clip/clip';
import type { Platform } from '../platform/Platform';

interface PlaybackState {
  readonly clipId: string;
  readonly positionMs: number;
  readonly isPlaying: boolean;
}

/** Plays one clip at a time. */
export interface Playback {
  /** Null when no clip is playing or paused. */
  readonly state: BehaviorSubject<PlaybackState | null>;
  /** Without `startMs`, a paused clip resumes and any other clip starts at 0. */
  playClip(clip: Pick<Clip, 'id' | 'audioPath'>, startMs?: number): Promise<void>;
  pausePlayback(): void;
  stopPlayback(): void;
}

export function createPlayback({ platform }: { platform: Platform }): Playback {
  const state = new BehaviorSubject<PlaybackState | null>(null);
  /** Incremented by every command, so that late events of a replaced request are ignored. */
  let latestRequestId = 0;

  function stopPlayer(nextState: PlaybackState | null) {
    latestRequestId += 1;
    if (state.value?.isPlaying) platform.audioPlayer.stop();
    state.next(nextState);
  }

  function getResumePositionMs(clipId: string): number {
    return state.value?.clipId === clipId ? state.value.positionMs : 0;
  }

  return {
    state,
    async playClip(clip, startMs = getResumePositionMs(clip.id)) {
      const requestId = ++latestRequestId;
      const publishState = (nextState: PlaybackState | null) => {
        if (requestId === latestRequestId) state.next(nextState);
      };
      const publishPosition = (positionMs: number) =>
        publishState({ clipId: clip.id, positionMs, isPlaying: true });

      publishPosition(startMs);
      try {
        await platform.audioPlayer.play({
          uri: platform.fileSystem.getUri(clip.audioPath),
          startMs,
          onProgress: publishPosition,
          onEnd: () => publishState(null),
        });
      } catch (error) {
        publishState(null);
        throw error;
      }
    },
    pausePlayback: () => stopPlayer(state.value && { ...state.value, isPlaying: false }),
    stopPlayback: () => stopPlayer(null),
  };
}
