import { MS_PER_SECOND } from '../time/time';

/** The canonical RIFF header: no chunk other than `fmt ` and `data`. */
export const WAV_HEADER_BYTE_COUNT = 44;
export const BYTES_PER_SAMPLE = 2;

const RIFF_PREFIX_BYTE_COUNT = 8;
const FORMAT_CHUNK_BYTE_COUNT = 16;
const PCM_FORMAT_TAG = 1;
const CHANNEL_COUNT = 1;
const SAMPLE_RATE_OFFSET = 24;

/** Returns the header of a mono 16-bit PCM file that holds `sampleCount` samples. */
export function encodeWavHeader(sampleRate: number, sampleCount: number): Uint8Array {
  const header = new Uint8Array(WAV_HEADER_BYTE_COUNT);
  const view = new DataView(header.buffer);
  const encoder = new TextEncoder();
  const dataByteCount = sampleCount * BYTES_PER_SAMPLE;

  header.set(encoder.encode('RIFF'), 0);
  view.setUint32(4, WAV_HEADER_BYTE_COUNT - RIFF_PREFIX_BYTE_COUNT + dataByteCount, true);
  header.set(encoder.encode('WAVEfmt '), 8);
  view.setUint32(16, FORMAT_CHUNK_BYTE_COUNT, true);
  view.setUint16(20, PCM_FORMAT_TAG, true);
  view.setUint16(22, CHANNEL_COUNT, true);
  view.setUint32(SAMPLE_RATE_OFFSET, sampleRate, true);
  view.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  header.set(encoder.encode('data'), 36);
  view.setUint32(40, dataByteCount, true);
  return header;
}

/** Returns the sample rate in a header from encodeWavHeader, or null when it is truncated or zeroed. */
export function decodeSampleRate(header: Uint8Array): number | null {
  if (header.length < WAV_HEADER_BYTE_COUNT) return null;
  const view = new DataView(header.buffer, header.byteOffset);
  return view.getUint32(SAMPLE_RATE_OFFSET, true) || null;
}

/** Returns a view of `samples` without copying. WAV and every supported CPU are little-endian. */
export function encodeSamples(samples: Int16Array): Uint8Array {
  return new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);
}

/** Copies `bytes`, whose offset may be unaligned, and drops a trailing partial sample. */
export function decodeSamples(bytes: Uint8Array): Int16Array {
  const sampleCount = Math.floor(bytes.length / BYTES_PER_SAMPLE);
  return new Int16Array(new Uint8Array(bytes).buffer, 0, sampleCount);
}

export function calculateDurationMs(sampleRate: number, sampleCount: number): number {
  return Math.round((sampleCount * MS_PER_SECOND) / sampleRate);
}

export function calculateSampleCount(sampleRate: number, durationMs: number): number {
  return Math.round((sampleRate * durationMs) / MS_PER_SECOND);
}
