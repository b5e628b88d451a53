import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { getCustomTemplates } from '../../database/templates';

async function openNewTemplate() {
  const context = await renderApp(undefined, { name: 'Templates' });
  await pressButton('New template');
  return context;
}

async function typeNewQuestion(text = 'Capacity?') {
  const context = await openNewTemplate();
  await pressButton('Add question');
  fireEvent.changeText(await screen.findByLabelText('Question in English'), text);
  return context;
}

async function duplicateGeneralTemplate() {
  const context = await renderApp(undefined, { name: 'Templates' });
  await pressButton(/^General/);
  await pressButton('Duplicate and edit');
  await screen.findByDisplayValue('General (copy)');
  return context;
}

async function submitQuestion(database) {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Add question' });
  const [{ questions }] = await getCustomTemplates(database);
  return questions[0];
}

test('saves a corrected translation beside the machine translations', async () => {
  const { database } = await typeNewQuestion();

  await pressButton('Translate on this phone');
  fireEvent.changeText(await screen.findByDisplayValue('[zh] Capacity?'), '产能？');

  expect(await submitQuestion(database)).toMatchObject({
    text: { en: 'Capacity?', zh: '产能？', ja: '[ja] Capacity?', ko: '[ko] Capacity?' },
  });
});

test('saves the term kinds of a question', async () => {
  const { database } = await typeNewQuestion();

  await pressButton('MOQ');

  expect(await submitQuestion(database)).toMatchObject({ termKinds: ['moq'] });
});

test('saves the other translations when a model is missing', async () => {
  const { database, platform } = await typeNewQuestion();
  platform.translator.setModelStatus('zh', 'missing');

  const { text } = await submitQuestion(database);

  expect(text).toEqual({ en: 'Capacity?', ja: '[ja] Capacity?', ko: '[ko] Capacity?' });
  expect(await screen.findByText('Not translated: Chinese')).toBeOnTheScreen();
});

test('downloads a missing model on request', async () => {
  const { platform } = await typeNewQuestion();
  platform.translator.setModelStatus('zh', 'missing');
  jest.spyOn(platform.network, 'isOnline').mockResolvedValue(true);

  await pressButton('Translate on this phone');
  await pressButton('Download and translate');

  expect(await screen.findByDisplayValue('[zh] Capacity?')).toBeOnTheScreen();
});

test('rejects a blank question', async () => {
  await typeNewQuestion('  ');

  await pressButton('Save');

  expect(await screen.findByText('Enter the question.')).toBeOnTheScreen();
});

test('offers to translate a reworded question again', async () => {
  const { database } = await duplicateGeneralTemplate();
  await pressButton(/main products/);

  fireEvent.changeText(await screen.findByLabelText('Question in English'), 'Capacity?');
  await pressButton('Save');
  await pressButton('Translate again');
  await screen.findByRole('button', { name: /Capacity/ });

  const [{ questions }] = await getCustomTemplates(database);
  expect(questions[0].text.zh).toBe('[zh] Capacity?');
});

test('reorders questions', async () => {
  await duplicateGeneralTemplate();

  await pressButton('Reorder: Questions');
  await pressButton(/^Move down: What are your main/);

  expect(
    await screen.findByRole('button', { name: /^Move up: Do you make/, disabled: true }),
  ).toBeOnTheScreen();
});

test('saves the name as it is typed', async () => {
  const { database } = await openNewTemplate();

  fireEvent.changeText(await screen.findByLabelText('Template name'), 'Reducers');

  await waitFor(async () =>
    expect(await getCustomTemplates(database)).toMatchObject([{ title: { en: 'Reducers' } }]),
  );
});

test('saves a checkpoint as it is typed', async () => {
  const { database } = await openNewTemplate();

  await pressButton('Add checkpoint');
  fireEvent.changeText(await screen.findByLabelText('Checkpoint 1'), 'CAD received');

  await waitFor(async () =>
    expect(await getCustomTemplates(database)).toMatchObject([
      { checkpoints: [{ label: { en: 'CAD received' } }] },
    ]),
  );
});

test('deletes a template after confirmation', async () => {
  await duplicateGeneralTemplate();

  await pressButton('More');
  await pressButton('Delete template');
  await pressButton('Delete');

  expect(await screen.findByText('Ask your own questions')).toBeOnTheScreen();
});

test('discards a new template that the user leaves without an edit', async () => {
  const { database } = await openNewTemplate();
  const nameInput = await screen.findByLabelText('Template name');

  // The native stack reports its back button and swipe with this event.
  fireEvent(nameInput, 'dismissed', { nativeEvent: { dismissCount: 1 } });

  await waitFor(async () => expect(await getCustomTemplates(database)).toEqual([]));
});
