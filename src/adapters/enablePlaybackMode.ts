import { setAudioModeAsync } from 'expo-audio';

/** A microphone stream leaves the iOS session in the record-only category. */
export function enablePlaybackMode(): Promise<void> {
  return setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
}
