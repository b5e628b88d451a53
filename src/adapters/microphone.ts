import { AudioModule } from 'expo-audio';

import type { Microphone } from '../platform/Microphone';

const STREAM_OPTIONS = { sampleRate: 16_000, channels: 1, encoding: 'int16' };

export function createMicrophone(): Microphone {
  return {
    async startStream(onBuffer) {
      // useAudioStream would release the stream when its component unmounts.
      const stream = new AudioModule.AudioStream(STREAM_OPTIONS);
      const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate }) =>
        onBuffer({ samples: new Int16Array(data), sampleRate }),
      );
      let isReleased = false;

      function stopStream() {
        if (isReleased) return;
        isReleased = true;
        subscription.remove();
        stream.stop();
        stream.release();
      }

      try {
        await stream.start();
      } catch (error) {
        stopStream();
        throw error;
      }
      return { stop: stopStream };
    },
  };
}
