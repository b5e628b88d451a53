import type { AudioPlayer, PlaybackRequest } from '../../src/platform/AudioPlayer';
import { ControllableFake } from './ControllableFake';

export class FakeAudioPlayer extends ControllableFake<Error> implements AudioPlayer {
  currentRequest: PlaybackRequest | null = null;

  async play(request: PlaybackRequest): Promise<void> {
    this.stop();
    await this.simulateCall();
    this.currentRequest = request;
  }

  stop(): void {
    this.currentRequest = null;
  }

  emitProgress(positionMs: number): void {
    this.currentRequest?.onProgress(positionMs);
  }
}
