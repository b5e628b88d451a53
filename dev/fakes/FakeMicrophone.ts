import { MS_PER_SECOND } from '../../src/domain/time/time';
import type { Microphone, MicrophoneBuffer, MicrophoneStream } from '../../src/platform/Microphone';
import type { Permissions } from '../../src/platform/Permissions';
import { ControllableFake } from './ControllableFake';
import { synthesizeSpeech } from './synthesizeSpeech';

export const BUFFER_DURATION_MS = 100;

/** Delivers buffers synchronously, and only from emitAudio and emitSilence. */
export class FakeMicrophone extends ControllableFake<Error> implements Microphone {
  sampleRate = 16_000;
  private emittedSampleCount = 0;
  private readonly listeners = new Set<(buffer: MicrophoneBuffer) => void>();

  constructor(private readonly permissions: Permissions) {
    super();
  }

  get isStreaming(): boolean {
    return this.listeners.size > 0;
  }

  async startStream(onBuffer: (buffer: MicrophoneBuffer) => void): Promise<MicrophoneStream> {
    const status = await this.permissions.getStatus('microphone');
    if (status !== 'granted') throw new Error(`microphone permission is ${status}`);
    await this.simulateCall();
    this.listeners.add(onBuffer);
    return { stop: () => this.listeners.delete(onBuffer) };
  }

  emitAudio(durationMs: number): void {
    this.emitBuffers(durationMs, (sampleCount) =>
      synthesizeSpeech(this.emittedSampleCount, sampleCount, this.sampleRate),
    );
  }

  emitSilence(durationMs: number): void {
    this.emitBuffers(durationMs, (sampleCount) => new Int16Array(sampleCount));
  }

  private emitBuffers(durationMs: number, createSamples: (sampleCount: number) => Int16Array) {
    for (
      let offsetMs = 0;
      offsetMs < durationMs && this.isStreaming;
      offsetMs += BUFFER_DURATION_MS
    ) {
      const bufferDurationMs = Math.min(BUFFER_DURATION_MS, durationMs - offsetMs);
      const samples = createSamples(
        Math.round((bufferDurationMs * this.sampleRate) / MS_PER_SECOND),
      );
      this.emittedSampleCount += samples.length;
      for (const listener of this.listeners) listener({ samples, sampleRate: this.sampleRate });
    }
  }
}
