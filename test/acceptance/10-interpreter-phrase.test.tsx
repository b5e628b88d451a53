import { screen } from '@testing-library/react-native';

import { holdToSpeak } from '../holdToSpeak';
import { openImportedShow } from '../openImportedShow';
import { pressButton } from '../pressButton';

test('English speech translated into Japanese and saved as a phrase appears in Phrases', async () => {
  const context = await openImportedShow();
  await pressButton(/^Interpreter/);
  await holdToSpeak(context, 'Can you send a sample?');

  context.platform.translator.enqueueTranslation('サンプルを送っていただけますか？');
  await pressButton('语言: 中文');
  await pressButton(/^日本語/);
  await screen.findAllByText('サンプルを送っていただけますか？');
  await pressButton('Save as phrase');
  await pressButton('Close');
  await pressButton(/^Phrases/);

  expect(await screen.findByText('Can you send a sample?')).toBeOnTheScreen();
  expect(screen.getByText('サンプルを送っていただけますか？')).toBeOnTheScreen();
});
