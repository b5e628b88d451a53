import { File, FileMode } from 'expo-file-system';
// Not linked on iOS, where this import would throw.
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import { WAV_HEADER_BYTE_COUNT } from '../../domain/audio/wav';
import { createAndroidTranscriber, type WavFileInfo } from './android/androidTranscriber';
import type { SpeechRecognition } from './speechRecognition';

function readWavFileInfo(audioUri: string): WavFileInfo {
  const file = new File(audioUri);
  const handle = file.open(FileMode.ReadOnly);
  try {
    return { header: handle.readBytes(WAV_HEADER_BYTE_COUNT), byteCount: file.size };
  } finally {
    handle.close();
  }
}

export function createSpeechRecognition(): SpeechRecognition {
  return {
    transcriber: createAndroidTranscriber(ExpoSpeechRecognitionModule, readWavFileInfo),
    // Android has no speech recognition permission apart from the microphone's.
    isDenied: () => false,
  };
}
