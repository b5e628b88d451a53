import { createTranslator } from './translator';

/** `statusByPair` is keyed by `source>target`; other pairs are installed. */
function createFakeModule(statusByPair = {}) {
  return {
    getTranslationModelStatus: async (source, target) =>
      statusByPair[`${source}>${target}`] ?? 'installed',
    translate: jest.fn(async (text, source, target) => ({ text: `${text} ${source}>${target}` })),
    downloadTranslationModel: jest.fn().mockResolvedValue(undefined),
  };
}

test('translates a supported pair directly', async () => {
  const translator = createTranslator(createFakeModule());

  expect(await translator.translate('你好', 'zh', 'ko')).toEqual({ text: '你好 zh-Hans>ko' });
});

test('translates an unsupported pair through English', async () => {
  const translator = createTranslator(createFakeModule({ 'zh-Hans>ko': 'unsupported' }));

  expect(await translator.translate('你好', 'zh', 'ko')).toEqual({ text: '你好 zh-Hans>en en>ko' });
});

test.each(['installed', 'missing', 'unsupported'])(
  'reports %s when the second step through English has that status',
  async (status) => {
    const nativeModule = createFakeModule({ 'ja>ko': 'unsupported', 'en>ko': status });

    expect(await createTranslator(nativeModule).getModelStatus('ja', 'ko')).toBe(status);
  },
);

test('downloads only the missing step', async () => {
  const nativeModule = createFakeModule({ 'ja>ko': 'unsupported', 'en>ko': 'missing' });

  await createTranslator(nativeModule).downloadModel('ja', 'ko');

  expect(nativeModule.downloadTranslationModel.mock.calls).toEqual([['en', 'ko']]);
});

test('rejects with a LanguageError when the model is missing', async () => {
  const nativeModule = createFakeModule();
  nativeModule.translate.mockRejectedValue({ code: 'modelMissing' });

  const result = createTranslator(nativeModule).translate('Hello', 'en', 'ko');

  await expect(result).rejects.toMatchObject({ name: 'LanguageError', code: 'modelMissing' });
});
