import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestContext } from '../../../test/createTestContext';
import { createTestShow, createTestTurn } from '../../../test/factories/records';
import { holdToSpeak } from '../../../test/holdToSpeak';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { renderVisitScreen } from '../../../test/renderVisitScreen';
import { getShowVisitRecords } from '../../database/visitRecords';
import { SPEAKER_LABELS } from '../../i18n/speakerLabels';

async function renderInterpreter() {
  const context = await createTestContext();
  const { id: showId } = await createTestShow(context.database, { counterpartLanguage: 'zh' });
  await renderApp(context, { name: 'Interpreter', params: { showId } });
  return { ...context, showId };
}

function waitForResult() {
  return screen.findByRole('button', { name: 'Play aloud', disabled: false });
}

async function submitText(text, buttonName = 'Type') {
  await pressButton(buttonName);
  fireEvent.changeText(await screen.findByLabelText('English'), text);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Translate' })));
}

async function expectStatusOnBothHalves(status) {
  expect(await screen.findByText(SPEAKER_LABELS.en.statuses[status])).toBeOnTheScreen();
  expect(screen.getByText(SPEAKER_LABELS.zh.statuses[status])).toBeOnTheScreen();
}

test.each(['accessibilityTap', 'accessibilityAction'])(
  '%s starts the recording and then ends it',
  async (eventName) => {
    const { platform } = await renderInterpreter();
    platform.transcriber.enqueueTranscript('Hello');
    const button = await screen.findByRole('button', { name: 'Hold to speak' });

    fireEvent(button, eventName);
    await waitFor(() => expect(platform.microphone.isStreaming).toBe(true));
    act(() => platform.microphone.emitAudio(100));
    await expectStatusOnBothHalves('listening');
    fireEvent(button, eventName);

    await waitForResult();
    expect(screen.getAllByText('[zh] Hello')).toHaveLength(2);
  },
);

test('a refused microphone shows on both halves and offers the system settings', async () => {
  const { platform } = await renderInterpreter();
  platform.permissions.setStatus('microphone', 'denied');

  const button = await screen.findByRole('button', { name: '按住说话' });
  await act(async () => fireEvent(button, 'pressIn'));
  await expectStatusOnBothHalves('microphoneDenied');
  await pressButton('Open Settings');

  expect(platform.permissions.settingsOpenCount).toBe(1);
});

test('a recording completes after its missing model is downloaded', async () => {
  const context = await renderInterpreter();
  context.platform.network.setOnline(true);
  context.platform.transcriber.setModelStatus('en', 'missing');
  await holdToSpeak(context, 'Hello');
  await expectStatusOnBothHalves('modelMissing');

  await pressButton('Download languages');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  await act(async () => fireEvent.press(retryButton));

  await waitForResult();
  expect(screen.getAllByText('[zh] Hello')).toHaveLength(2);
});

test('plays the translation of a corrected text aloud', async () => {
  const { platform } = await renderInterpreter();
  await submitText('Fifteen');

  await submitText('Fifty', 'Correct the text');
  await pressButton('Play aloud');

  await waitFor(() =>
    expect(platform.speechSynthesizer.utterances).toEqual([{ text: '[zh] Fifty', language: 'zh' }]),
  );
});

test('blank text shows an error', async () => {
  await renderInterpreter();

  await submitText('  ');

  expect(await screen.findByText('Enter what you want to say.')).toBeOnTheScreen();
});

test('attaching without an active visit starts a quick visit', async () => {
  const { database, showId } = await renderInterpreter();
  await submitText('Hello');
  await waitForResult();

  await pressButton('Attach to visit');
  await pressButton('Start visit');

  await screen.findByText('Attached to visit');
  expect(await getShowVisitRecords(database, showId)).toMatchObject([
    { turns: [{ original: 'Hello' }] },
  ]);
});

test('the history lists earlier turns until it is cleared', async () => {
  const { database } = await renderInterpreter();
  const { translation } = await createTestTurn(database);
  await pressButton('History');
  await screen.findByText(translation);

  await pressButton('Clear history');
  await pressButton('Delete');

  expect(await screen.findByText('Nothing said yet')).toBeOnTheScreen();
});

test('a conversation opened from a visit appears in that visit', async () => {
  const context = await renderVisitScreen();
  await pressButton('Interpret');

  await holdToSpeak(context, '有现货。', '按住说话');
  await pressButton('Close');

  expect(await screen.findByRole('heading', { name: 'Conversation' })).toBeOnTheScreen();
  expect(screen.getByText('[en] 有现货。')).toBeOnTheScreen();
});

test("a quick visit takes the conversation's counterpart language", async () => {
  const { database, services, showId } = await renderInterpreter();
  await screen.findByRole('button', { name: 'Hold to speak' });
  await act(() => services.interpreter.conversation.value.setLanguage('them', 'ja'));

  await pressButton('Attach to visit');
  await pressButton('Start visit');

  await screen.findByText('Attached to visit');
  expect(await getShowVisitRecords(database, showId)).toMatchObject([
    { visit: { counterpartLanguage: 'ja' } },
  ]);
});
