export interface MicrophoneBuffer {
  /** Mono 16-bit PCM. */
  readonly samples: Int16Array;
  /** 16,000 Hz is requested, but Android may choose another rate. Constant within a stream. */
  readonly sampleRate: number;
}

export interface MicrophoneStream {
  /** No buffer is delivered after this call. */
  stop(): void;
}

export interface Microphone {
  /** A phone call or backgrounding raises no error: buffers cease or become silent. */
  startStream(onBuffer: (buffer: MicrophoneBuffer) => void): Promise<MicrophoneStream>;
}
