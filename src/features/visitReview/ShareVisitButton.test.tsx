import { waitFor } from '@testing-library/react-native';

import { createTestContext } from '../../../test/createTestContext';
import { createTestVisit } from '../../../test/factories/records';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

test('shares the visit as unescaped text', async () => {
  const context = await createTestContext();
  const notes = 'Noise <55 dB | 4~6주';
  const { id: visitId } = await createTestVisit(context.database, { status: 'finished', notes });
  await renderApp(context, { name: 'VisitReview', params: { visitId } });

  await pressButton('Share visit as text');

  await waitFor(() => expect(context.platform.shareSheet.visibleText.value).toContain(notes));
});
