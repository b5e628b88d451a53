import { MS_PER_MINUTE, MS_PER_SECOND } from '../time/time';
import { SILENCE_LEVEL } from './levels';

export const MAX_CLIP_DURATION_MS = 10 * MS_PER_MINUTE;

const METER_LEVEL_COUNT = 96;
const SILENCE_WARNING_DELAY_MS = 4 * MS_PER_SECOND;

export interface RecordingMeter {
  readonly durationMs: number;
  /** The most recent levels, oldest first. The length is constant. */
  readonly levels: readonly number[];
  /** Position in the clip of the last level above SILENCE_LEVEL. */
  readonly lastSoundMs: number;
}

export const INITIAL_METER: RecordingMeter = {
  durationMs: 0,
  levels: new Array<number>(METER_LEVEL_COUNT).fill(0),
  lastSoundMs: 0,
};

export function advanceMeter(
  meter: RecordingMeter,
  level: number,
  durationMs: number,
): RecordingMeter {
  return {
    durationMs,
    levels: [...meter.levels.slice(1), level],
    lastSoundMs: level > SILENCE_LEVEL ? durationMs : meter.lastSoundMs,
  };
}

export function isInputSilent(meter: RecordingMeter): boolean {
  return meter.durationMs - meter.lastSoundMs >= SILENCE_WARNING_DELAY_MS;
}
