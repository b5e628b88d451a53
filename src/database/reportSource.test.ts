import { createTestContext } from '../../test/createTestContext';
import { createTestExhibitor } from '../../test/factories/records';
import { getReportSource } from './reportSource';
import { updateSettings } from './settings';

test('loads the author and only the targets of the requested show', async () => {
  const { database } = await createTestContext();
  const author = { authorName: '김민수', department: '구매팀' };
  const target = await createTestExhibitor(database, { isTarget: true });
  await createTestExhibitor(database, { showId: target.showId });
  await createTestExhibitor(database, { isTarget: true });
  await updateSettings(database, author);

  expect(await getReportSource(database, target.showId)).toMatchObject({
    author,
    targets: [target],
  });
});

test('returns null for an unknown showId', async () => {
  const { database } = await createTestContext();

  expect(await getReportSource(database, 'unknown')).toBeNull();
});
