import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestContext } from '../../../test/createTestContext';
import { createTestShow } from '../../../test/factories/records';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { savePhrases } from '../../database/phrases';

const HELLO = { text: 'Hello', language: 'en', translation: '你好', targetLanguage: 'zh' };
const THANKS = { text: 'Thanks', language: 'en', translation: 'ありがとう', targetLanguage: 'ja' };

async function renderPhrases(...contents) {
  const context = await createTestContext();
  const show = await createTestShow(context.database, { counterpartLanguage: 'ja' });
  await savePhrases(context.database, contents, 1000);
  return renderApp(context, { name: 'Phrases', params: { showId: show.id } });
}

async function submitText(text) {
  fireEvent.changeText(await screen.findByLabelText('Phrase'), text);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
}

test('adds the starter set in the language of the show', async () => {
  await renderPhrases();

  await pressButton('Add Japanese starter phrases');

  expect(await screen.findByText('記録のために録音してもよろしいですか。')).toBeOnTheScreen();
});

test('translates a new phrase on save', async () => {
  await renderPhrases();
  await pressButton('Add phrase');

  await submitText('Any stock?');

  expect(await screen.findByRole('button', { name: /\[ja\] Any stock/ })).toBeOnTheScreen();
});

test('downloads a missing model from the form', async () => {
  const { platform } = await renderPhrases();
  platform.translator.setModelStatus('ja', 'missing');
  platform.network.setOnline(true);
  await pressButton('Add phrase');
  await submitText('Any stock?');

  await pressButton('Download and translate');

  expect(await screen.findByDisplayValue('[ja] Any stock?')).toBeOnTheScreen();
});

test.each([
  ['  ', /Enter a phrase/],
  ['thanks', /already saved/],
])('rejects the text %j', async (text, expectedMessage) => {
  await renderPhrases(THANKS);
  await pressButton('Add phrase');

  await submitText(text);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test('offers to translate an edited phrase again', async () => {
  await renderPhrases(HELLO);
  await pressButton('Edit or delete “Hello”');
  await pressButton('Edit');

  await submitText('Goodbye');
  await pressButton('Translate again');

  expect(await screen.findByRole('button', { name: /\[zh\] Goodbye/ })).toBeOnTheScreen();
});

test('deletes a phrase after confirmation', async () => {
  await renderPhrases(HELLO);
  await pressButton('Edit or delete “Hello”');
  await pressButton('Delete');
  await screen.findByText('Delete this phrase?');

  await pressButton('Delete');

  expect(await screen.findByRole('heading', { name: 'Ask with one tap' })).toBeOnTheScreen();
});

test('searches translations', async () => {
  await renderPhrases(HELLO, THANKS);

  fireEvent.changeText(await screen.findByLabelText('Search phrases'), '你');

  expect(await screen.findByText('Hello')).toBeOnTheScreen();
  expect(screen.queryByText('Thanks')).toBeNull();
});

test('speaks the full-screen phrase in its target language', async () => {
  const { platform } = await renderPhrases(HELLO);
  await pressButton(/你好/);

  await pressButton('Play aloud');

  await waitFor(() =>
    expect(platform.speechSynthesizer.utterances).toEqual([{ text: '你好', language: 'zh' }]),
  );
});

test('explains a failed voice', async () => {
  const { platform } = await renderPhrases(HELLO);
  jest.spyOn(platform.speechSynthesizer, 'speakText').mockRejectedValue(new Error('No voice'));
  await pressButton(/你好/);

  await pressButton('Play aloud');

  expect(await screen.findByText(/Install an offline Chinese voice/)).toBeOnTheScreen();
});
