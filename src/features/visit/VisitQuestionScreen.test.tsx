import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/pressButton';
import { renderVisitScreen, startRecording } from '../../../test/renderVisitScreen';
import { getVisitClips } from '../../database/clips';

async function openFirstQuestion() {
  const context = await renderVisitScreen();
  const { questions } = context.visit.template;
  fireEvent.press(screen.getByText(questions[0].text.en));
  await screen.findByText(`Question 1 of ${questions.length}`);
  return { ...context, questions };
}

test('stays flipped on the next question', async () => {
  const { questions } = await openFirstQuestion();

  await pressButton('Flip');
  await pressButton('Next question');

  expect(screen.getByText(questions[1].text.zh)).toBeOnTheScreen();
  expect(screen.getByLabelText('Flip')).toBeSelected();
});

test('records an answer to the displayed question', async () => {
  const { platform, database, visit, questions } = await openFirstQuestion();

  await pressButton('Next question');
  await startRecording(platform);

  expect(await getVisitClips(database, visit.id)).toMatchObject([{ question: questions[1] }]);
});

test('closing the question does not stop the recording', async () => {
  const { platform } = await openFirstQuestion();
  await startRecording(platform);

  await pressButton('Close');

  expect(await screen.findByText('Recording this answer…')).toBeOnTheScreen();
  expect(platform.microphone.isStreaming).toBe(true);
});

test("reads the question aloud in the counterpart's language", async () => {
  const { platform, questions } = await openFirstQuestion();

  await pressButton('Play aloud');

  expect(platform.speechSynthesizer.utterances).toEqual([
    { text: questions[0].text.zh, language: 'zh' },
  ]);
});
