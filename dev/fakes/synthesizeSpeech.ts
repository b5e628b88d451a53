const PEAK_AMPLITUDE = 14_000;
const PITCH_HZ = 140;
const SYLLABLE_RATE_HZ = 3.7;
const STRESS_RATE_HZ = 0.61;
const PHRASE_RATE_HZ = 0.23;

function getSineValue(frequencyHz: number, timeSeconds: number): number {
  return Math.sin(2 * Math.PI * frequencyHz * timeSeconds);
}

/** Returns deterministic PCM: a voiced tone whose amplitude has the rhythm of speech. */
export function synthesizeSpeech(
  firstSampleIndex: number,
  sampleCount: number,
  sampleRate: number,
): Int16Array {
  const samples = new Int16Array(sampleCount);
  const periodSampleCount = Math.round(sampleRate / PITCH_HZ);
  let amplitude = 0;
  for (let index = 0; index < sampleCount; index += 1) {
    const sampleIndex = firstSampleIndex + index;
    const phase = (sampleIndex % periodSampleCount) / periodSampleCount;
    if (index === 0 || phase === 0) amplitude = getAmplitude(sampleIndex / sampleRate);
    samples[index] = amplitude * (phase < 0.5 ? 4 * phase - 1 : 3 - 4 * phase);
  }
  return samples;
}

function getAmplitude(timeSeconds: number): number {
  const syllableGain = 0.55 + 0.45 * getSineValue(SYLLABLE_RATE_HZ, timeSeconds);
  const stressGain = 0.6 + 0.4 * getSineValue(STRESS_RATE_HZ, timeSeconds);
  const phraseGain = 0.65 + 0.35 * getSineValue(PHRASE_RATE_HZ, timeSeconds);
  return PEAK_AMPLITUDE * syllableGain * (stressGain * phraseGain) ** 1.5;
}
