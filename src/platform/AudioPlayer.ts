export interface PlaybackRequest {
  readonly uri: string;
  readonly startMs: number;
  readonly onProgress: (positionMs: number) => void;
  /** Called at the end of the file or on a system interruption, but not after `stop`. */
  readonly onEnd: () => void;
}

export interface AudioPlayer {
  /** Replaces any current playback. Resolves once playback has started. */
  play(request: PlaybackRequest): Promise<void>;
  stop(): void;
}
