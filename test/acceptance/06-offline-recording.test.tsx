import { screen } from '@testing-library/react-native';

import { SUPPLIER_ANSWERS } from '../../dev/fakes/supplierAnswers';
import { getVisitClips } from '../../src/database/clips';
import { recordClip, renderVisitScreen } from '../renderVisitScreen';

test('a 20 s Mandarin answer recorded offline reaches done with a transcript and a translation', async () => {
  const { zh: transcript, en: translation } = SUPPLIER_ANSWERS.productRange;
  const { platform, database, visit } = await renderVisitScreen(({ network, transcriber }) => {
    network.setOnline(false);
    transcriber.setModelStatus('zh', 'installed');
  });

  await recordClip(platform, 'Record answer', 20_000);

  expect(await screen.findByText(translation)).toBeOnTheScreen();
  expect(screen.getByText(transcript)).toBeOnTheScreen();
  expect(screen.getByText('0:20')).toBeOnTheScreen();
  expect(await getVisitClips(database, visit.id)).toMatchObject([
    { status: 'done', durationMs: 20_000, sourceLanguage: 'zh', transcript, translation },
  ]);
});
