import { calculateLevel } from '../domain/audio/levels';
import {
  BYTES_PER_SAMPLE,
  calculateDurationMs,
  calculateSampleCount,
  decodeSampleRate,
  decodeSamples,
  encodeSamples,
  encodeWavHeader,
  WAV_HEADER_BYTE_COUNT,
} from '../domain/audio/wav';
import type { Clip } from '../domain/clip/clip';
import type { FileHandle, FileSystem } from '../platform/FileSystem';
import type { MicrophoneBuffer } from '../platform/Microphone';

const WAVEFORM_LEVEL_COUNT = 64;
const WAVEFORM_WINDOW_MS = 100;

export interface WavWriter {
  /** Appends the samples that fit within `maxDurationMs` and returns the file's new duration. */
  appendBuffer(buffer: MicrophoneBuffer): number;
  closeFile(): void;
}

function getSampleOffset(sampleIndex: number): number {
  return WAV_HEADER_BYTE_COUNT + sampleIndex * BYTES_PER_SAMPLE;
}

/** The header declares zero samples until finalizeWavFile runs. */
export function openWavWriter(
  fileSystem: FileSystem,
  path: string,
  maxDurationMs: number,
): WavWriter {
  const file = fileSystem.openFile(path);
  let sampleCount = 0;
  return {
    appendBuffer({ samples, sampleRate }) {
      if (sampleCount === 0) file.writeBytes(0, encodeWavHeader(sampleRate, 0));
      const remainingCount = calculateSampleCount(sampleRate, maxDurationMs) - sampleCount;
      const acceptedSamples = samples.subarray(0, remainingCount);
      file.writeBytes(getSampleOffset(sampleCount), encodeSamples(acceptedSamples));
      sampleCount += acceptedSamples.length;
      return calculateDurationMs(sampleRate, sampleCount);
    },
    closeFile: () => file.close(),
  };
}

/** Reads one short window per level, so the cost does not depend on the clip's duration. */
function readWaveform(file: FileHandle, sampleRate: number, sampleCount: number): number[] {
  const windowByteCount = calculateSampleCount(sampleRate, WAVEFORM_WINDOW_MS) * BYTES_PER_SAMPLE;
  return Array.from({ length: WAVEFORM_LEVEL_COUNT }, (_, levelIndex) => {
    const sampleIndex = Math.floor((levelIndex * sampleCount) / WAVEFORM_LEVEL_COUNT);
    const bytes = file.readBytes(getSampleOffset(sampleIndex), windowByteCount);
    return calculateLevel(decodeSamples(bytes));
  });
}

/**
 * Sets the header's sizes from the file's length and measures the audio. It needs no state from
 * the writer, so a normal stop and the repair after a process kill share this code.
 * Returns null when the file holds no sample.
 */
export function finalizeWavFile(
  fileSystem: FileSystem,
  path: string,
): Pick<Clip, 'durationMs' | 'waveform'> | null {
  const file = fileSystem.openFile(path);
  try {
    const sampleRate = decodeSampleRate(file.readBytes(0, WAV_HEADER_BYTE_COUNT));
    const dataByteCount = file.getByteCount() - WAV_HEADER_BYTE_COUNT;
    const sampleCount = Math.floor(dataByteCount / BYTES_PER_SAMPLE);
    if (sampleRate === null || sampleCount === 0) return null;

    file.writeBytes(0, encodeWavHeader(sampleRate, sampleCount));
    return {
      durationMs: calculateDurationMs(sampleRate, sampleCount),
      waveform: readWaveform(file, sampleRate, sampleCount),
    };
  } finally {
    file.close();
  }
}
