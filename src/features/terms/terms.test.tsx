import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestContext } from '../../../test/createTestContext';
import { createTestClip } from '../../../test/factories/records';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { recordClip, renderVisitScreen } from '../../../test/renderVisitScreen';
import { getVisitTerms } from '../../database/terms';
import { finishVisit } from '../../services/finishVisit';

const CHIP_LABEL = 'Unit price CNY 86, Unconfirmed';

async function renderReview(translation = 'Hello. The unit price is 86 yuan.') {
  const context = await createTestContext();
  const { visitId, audioPath } = await createTestClip(context.database, {
    transcript: '你好。单价八十六元。',
    translation,
    segments: [
      { text: '你好', startMs: 0, endMs: 1000 },
      { text: '单价八十六元', startMs: 4000, endMs: 6000 },
    ],
  });
  await context.platform.fileSystem.writeFile(audioPath, 'audio');
  await finishVisit(context.services, visitId);
  await renderApp(context, { name: 'VisitReview', params: { visitId } });
  await screen.findByLabelText(CHIP_LABEL);
  return { ...context, visitId };
}

test('a recorded answer gets its chips during the visit', async () => {
  const { platform } = await renderVisitScreen();
  platform.transcriber.enqueueTranscript('单价八十六元。');

  await recordClip(platform);

  expect(await screen.findByLabelText(CHIP_LABEL)).toBeOnTheScreen();
});

test('one tap confirms the terms', async () => {
  await renderReview();

  await pressButton('Confirm 1 term');

  expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
  expect(screen.queryByText('Unconfirmed')).toBeNull();
});

test("plays from the start of the term's sentence", async () => {
  const { services } = await renderReview();
  const playClip = jest.spyOn(services.playback, 'playClip').mockResolvedValue();

  await pressButton('Play the words for Unit price CNY 86');

  await waitFor(() => expect(playClip).toHaveBeenCalledWith(expect.anything(), 4000));
});

test('corrects a term and names its product', async () => {
  await renderReview();

  await pressButton(CHIP_LABEL);
  fireEvent.changeText(await screen.findByLabelText('Amount'), '860');
  fireEvent.changeText(screen.getByLabelText('Product (optional)'), '750 W servo');
  await pressButton('Save');

  expect(await screen.findByLabelText('Unit price CNY 860, Confirmed')).toBeOnTheScreen();
  expect(await screen.findByText('750 W servo')).toBeOnTheScreen();
});

test('deletes a term after a confirmation', async () => {
  const { platform } = await renderReview();

  await pressButton(CHIP_LABEL);
  await pressButton('Delete');
  await act(async () => platform.dialogs.closeDialog(true));

  expect(await screen.findByText(/^Add a price/)).toBeOnTheScreen();
});

test('the counterpart types a price under a prompt in their language', async () => {
  const { database, visit } = await renderVisitScreen();

  await pressButton(/^Add a term/);
  await screen.findByText('请输入单价 (CNY)');
  fireEvent.changeText(screen.getByLabelText('Amount'), '3.5');
  await pressButton('Save');

  await waitFor(async () =>
    expect(await getVisitTerms(database, visit.id)).toMatchObject([
      { value: { kind: 'unitPrice', min: 3.5, unit: 'CNY' }, isConfirmed: true },
    ]),
  );
});

test('an empty amount shows an error', async () => {
  await renderReview();

  await pressButton('Add a term');
  await pressButton('Save');

  expect(await screen.findByText('Enter a number, such as 860 or 3.5.')).toBeOnTheScreen();
});

test('flags a translation whose amount differs from the original', async () => {
  await renderReview('Hello. The unit price is 68 yuan.');

  expect(screen.getByText(/numbers in the translation differ/)).toBeOnTheScreen();
});
