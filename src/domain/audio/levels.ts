const FULL_SCALE_AMPLITUDE = 32768;

/** Levels below this one, about -60 dBFS, mean a covered or muted microphone. */
export const SILENCE_LEVEL = 0.03;

/** Returns the peak of `samples` in [0, 1]. The square root keeps quiet speech visible. */
export function calculateLevel(samples: Int16Array): number {
  let peakAmplitude = 0;
  for (const sample of samples) peakAmplitude = Math.max(peakAmplitude, Math.abs(sample));
  return Math.round(Math.sqrt(peakAmplitude / FULL_SCALE_AMPLITUDE) * 100) / 100;
}
