import { createMicrophone } from './microphone';

let mockStream;
jest.mock('expo-audio', () => ({
  AudioModule: {
    AudioStream: function FakeAudioStream() {
      return mockStream;
    },
  },
}));

beforeEach(() => {
  const listeners = new Set();
  mockStream = {
    start: jest.fn(),
    stop: jest.fn(),
    release: jest.fn(),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitSamples: (samples) =>
      listeners.forEach((listener) => listener({ data: samples.buffer, sampleRate: 48_000 })),
  };
});

test('delivers samples with the rate that the device chose', async () => {
  const onBuffer = jest.fn();
  await createMicrophone().startStream(onBuffer);

  mockStream.emitSamples(Int16Array.of(-32768, 0, 32767));

  expect(onBuffer).toHaveBeenCalledWith({
    samples: Int16Array.of(-32768, 0, 32767),
    sampleRate: 48_000,
  });
});

test('delivers no buffer after stop', async () => {
  const onBuffer = jest.fn();
  const stream = await createMicrophone().startStream(onBuffer);

  stream.stop();
  mockStream.emitSamples(Int16Array.of(1));

  expect(onBuffer).not.toHaveBeenCalled();
});

test('releases the native stream once when stopped twice', async () => {
  const stream = await createMicrophone().startStream(jest.fn());

  stream.stop();
  stream.stop();

  expect(mockStream.release).toHaveBeenCalledTimes(1);
});

test('releases the native stream when it fails to start', async () => {
  mockStream.start.mockRejectedValue(new Error('Microphone is in use'));

  await expect(createMicrophone().startStream(jest.fn())).rejects.toThrow('Microphone is in use');

  expect(mockStream.release).toHaveBeenCalledTimes(1);
});
