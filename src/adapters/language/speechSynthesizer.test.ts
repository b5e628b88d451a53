import { speak, stop } from 'expo-speech';
import waitForExpect from 'wait-for-expect';

import { createSpeechSynthesizer } from './speechSynthesizer';

jest.mock('expo-audio', () => ({ setAudioModeAsync: async () => {} }));
jest.mock('expo-speech', () => ({ maxSpeechInputLength: 10, speak: jest.fn(), stop: jest.fn() }));

function createSynthesizer() {
  const findOfflineVoice = async (languageTag) => (languageTag === 'zh-CN' ? 'cmn-local' : null);
  return createSpeechSynthesizer({ findOfflineVoice }, { logError: jest.fn() });
}

beforeEach(() => {
  speak.mockReset().mockImplementation((_, { onDone }) => onDone());
  stop.mockReset().mockResolvedValue(undefined);
});

test('speaks with the offline voice', async () => {
  await createSynthesizer().speakText('你好', 'zh');

  expect(speak).toHaveBeenCalledWith('你好', expect.objectContaining({ voice: 'cmn-local' }));
});

test('never falls back to the default voice', async () => {
  await expect(createSynthesizer().speakText('はい', 'ja')).rejects.toMatchObject({
    code: 'modelMissing',
  });
  expect(speak).not.toHaveBeenCalled();
});

test('skips an utterance that is replaced before it starts', async () => {
  const synthesizer = createSynthesizer();

  await Promise.all([synthesizer.speakText('你好', 'zh'), synthesizer.speakText('谢谢', 'zh')]);

  expect(speak.mock.calls.map(([text]) => text)).toEqual(['谢谢']);
});

test('resolves a stopped utterance without a native callback', async () => {
  speak.mockReset();
  const synthesizer = createSynthesizer();
  const result = synthesizer.speakText('你好', 'zh');
  await waitForExpect(() => expect(speak).toHaveBeenCalled());

  synthesizer.stopSpeaking();

  await expect(result).resolves.toBeUndefined();
  expect(stop).toHaveBeenCalledTimes(1);
});

test('rejects when the engine fails', async () => {
  speak.mockImplementation((_, { onError }) => onError(new Error('Engine failure')));

  await expect(createSynthesizer().speakText('你好', 'zh')).rejects.toThrow('Engine failure');
});

test('rejects text above the input limit', async () => {
  await expect(createSynthesizer().speakText('好'.repeat(11), 'zh')).rejects.toThrow(RangeError);
});
