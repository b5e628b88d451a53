import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestContext } from '../../../test/createTestContext';
import { createTestClip, createTestVisit } from '../../../test/factories/records';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { getClip } from '../../database/clips';

/** Returns a function that waits until the clip's row has the given fields. */
async function openEditor() {
  const context = await createTestContext();
  const { database } = context;
  const { id: visitId } = await createTestVisit(database, { status: 'finished' });
  const clip = await createTestClip(database, {
    visitId,
    status: 'done',
    transcript: '交期十周。',
    translation: 'Ten weeks.',
  });
  await renderApp(context, { name: 'VisitReview', params: { visitId } });
  await pressButton('Edit text');
  return (fields) =>
    waitFor(async () => expect(await getClip(database, clip.id)).toMatchObject(fields));
}

test('saves the translation as it is typed', async () => {
  const waitForClip = await openEditor();

  fireEvent.changeText(screen.getByLabelText('Translation (English)'), 'Four weeks.');

  await waitForClip({ transcript: '交期十周。', translation: 'Four weeks.' });
});

test('Translate again translates the corrected transcript', async () => {
  const waitForClip = await openEditor();

  fireEvent.changeText(screen.getByLabelText('Transcript (Chinese)'), '交期四周。');
  await pressButton('Translate again');

  await waitForClip({ transcript: '交期四周。', translation: '[en] 交期四周。' });
});
