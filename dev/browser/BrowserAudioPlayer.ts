import { MS_PER_SECOND } from '../../src/domain/time/time';
import type { AudioPlayer, PlaybackRequest } from '../../src/platform/AudioPlayer';

export class BrowserAudioPlayer implements AudioPlayer {
  private readonly audio = new Audio();

  async play({ uri, startMs, onProgress, onEnd }: PlaybackRequest): Promise<void> {
    const { audio } = this;
    audio.src = uri;
    audio.currentTime = startMs / MS_PER_SECOND;
    audio.ontimeupdate = () => onProgress(audio.currentTime * MS_PER_SECOND);
    audio.onended = () => onEnd();
    try {
      await audio.play();
    } catch (error) {
      // AbortError means that `stop` or a later `play` replaced this request.
      if (!(error instanceof DOMException && error.name === 'AbortError')) throw error;
    }
  }

  stop(): void {
    this.audio.ontimeupdate = null;
    this.audio.onended = null;
    this.audio.pause();
  }
}
