import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestContext } from '../../../test/createTestContext';
import { createTestClip } from '../../../test/factories/records';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { startRecording } from '../../../test/renderVisitScreen';
import { getVisitRecord } from '../../database/visitRecords';
import { finishVisit } from '../../services/finishVisit';

async function renderReview(
  clipFields = { translation: 'We make motors. The MOQ is 50. I will send a catalog.' },
) {
  const context = await createTestContext();
  const clip = await createTestClip(context.database, clipFields);
  const { visitId } = clip;
  await finishVisit(context.services, visitId);
  await renderApp(context, { name: 'VisitReview', params: { visitId } });
  await screen.findByLabelText('Summary');
  const expectRecord = (expectedRecord) =>
    waitFor(async () =>
      expect(await getVisitRecord(context.database, visitId)).toMatchObject(expectedRecord),
    );
  return { ...context, clip, expectRecord };
}

test('saves the summary as it is typed without remounting the input', async () => {
  const { expectRecord } = await renderReview();
  const input = screen.getByLabelText('Summary');

  fireEvent.changeText(input, 'Strong candidate');

  await expectRecord({ visit: { summary: { text: 'Strong candidate' } } });
  expect(input).toBeOnTheScreen();
});

test('saves the rating', async () => {
  const { expectRecord } = await renderReview();

  fireEvent.press(screen.getByRole('radio', { name: '4 stars' }));

  await expectRecord({ visit: { rating: 4 } });
});

test('stores one follow-up for successive keystrokes in a new row', async () => {
  const { expectRecord } = await renderReview({ translation: '' });

  await pressButton('Add a follow-up');
  const input = screen.getByLabelText('Follow-up 1');
  fireEvent.changeText(input, 'Call');
  fireEvent.changeText(input, 'Call Mr Li');

  await expectRecord({ followUps: [{ text: 'Call Mr Li' }] });
  expect(input).toBeOnTheScreen();
});

test('removes a new row that is left blank', async () => {
  await renderReview();

  await pressButton('Add a key point');
  fireEvent(screen.getByLabelText('Key point 2'), 'blur');

  await waitFor(() => expect(screen.queryByLabelText('Key point 2')).not.toBeOnTheScreen());
});

test('deletes the selected key point', async () => {
  const { expectRecord } = await renderReview();

  fireEvent(screen.getByLabelText('Key point 1'), 'focus');
  await pressButton('Delete key point 1');

  await expectRecord({ visit: { summary: { keyPoints: [] } } });
});

test('completes a follow-up', async () => {
  const { expectRecord } = await renderReview();

  fireEvent.press(screen.getByRole('checkbox', { name: /Receive a catalog/ }));

  await expectRecord({ followUps: [{ isDone: true }] });
});

test('adds a reminder in the notes to the follow-ups on blur', async () => {
  await renderReview();

  fireEvent.changeText(screen.getByLabelText('Notes'), 'Ask for CAD files');
  fireEvent(screen.getByLabelText('Notes'), 'blur');

  expect(
    await screen.findByRole('checkbox', { name: 'Done: Ask for CAD files' }),
  ).toBeOnTheScreen();
});

test('shows a translation that arrives after the visit finished', async () => {
  const { services, platform, clip } = await renderReview({
    transcript: '我们生产电机。',
    status: 'failed',
    errorCode: 'failed',
  });
  expect(screen.getByText(/1 recording isn’t in the summary yet/)).toBeOnTheScreen();
  platform.translator.enqueueTranslation('We make motors.');

  await act(() => services.transcriptionQueue.retryClip(clip.id));

  await waitFor(() => expect(screen.getByLabelText('Summary')).toHaveDisplayValue('Makes motors.'));
  expect(screen.queryByText(/in the summary yet/)).not.toBeOnTheScreen();
});

test("removes a deleted clip's sentences from the summary", async () => {
  const { services, clip, expectRecord } = await renderReview();

  await act(() => services.mediaStore.deleteClip(clip.id));

  await expectRecord({ visit: { summary: { keyPoints: [] } }, followUps: [] });
});

test('explains that a visit no longer exists', async () => {
  await renderApp(undefined, { name: 'VisitReview', params: { visitId: 'unknown' } });

  expect(await screen.findByText('This visit was deleted')).toBeOnTheScreen();
});

test('records a memo in the interface language', async () => {
  const { platform, expectRecord } = await renderReview();

  await startRecording(platform, 'Voice memo');
  await act(async () => fireEvent.press(screen.getByLabelText('Stop recording')));

  await expectRecord({
    visit: { status: 'finished' },
    clips: expect.arrayContaining([
      expect.objectContaining({ kind: 'memo', sourceLanguage: 'en', status: 'done' }),
    ]),
  });
});

test('records a further answer to the chosen question', async () => {
  const question = { id: 'warranty', text: { en: 'How long is the cover?' }, termKinds: [] };
  const { platform, expectRecord } = await renderReview({ question });

  await pressButton('Record answer');
  await pressButton('How long is the cover?');
  await screen.findByLabelText('Stop recording');
  act(() => platform.microphone.emitAudio(2000));
  await act(async () => fireEvent.press(screen.getByLabelText('Stop recording')));

  const expectedClip = { question, status: 'done' };
  await expectRecord({ clips: [expectedClip, expectedClip] });
});

test('going back saves the clip in progress', async () => {
  const { platform, expectRecord } = await renderReview();
  await startRecording(platform, 'Voice memo');

  fireEvent(screen.getByLabelText('Summary'), 'dismissed', { nativeEvent: { dismissCount: 1 } });

  await expectRecord({ clips: [{ status: 'done' }, { status: 'done' }] });
  expect(platform.microphone.isStreaming).toBe(false);
});

test('a corrected translation updates the summary', async () => {
  await renderReview({ transcript: '我们生产电机。', translation: 'We make pumps.' });

  await pressButton('Edit text');
  fireEvent.changeText(screen.getByLabelText('Translation (English)'), 'We make motors.');
  await pressButton('Done');

  await waitFor(() => expect(screen.getByLabelText('Summary')).toHaveDisplayValue('Makes motors.'));
});

test('opening the exhibitor saves the clip in progress', async () => {
  const { platform, expectRecord } = await renderReview();
  await startRecording(platform, 'Voice memo');

  await pressButton('Visit options');
  await pressButton('Exhibitor details');

  await expectRecord({ clips: [{ status: 'done' }, { status: 'done' }] });
  expect(platform.microphone.isStreaming).toBe(false);
});

test('deletes the visit after a confirmation that names its contents', async () => {
  const { database, clip } = await renderReview();

  await pressButton('Visit options');
  await pressButton('Delete visit');
  expect(await screen.findByText(/also deletes 1 /)).toBeOnTheScreen();
  await pressButton('Delete');

  await screen.findByText('Visit deleted');
  expect(await getVisitRecord(database, clip.visitId)).toBeNull();
});
