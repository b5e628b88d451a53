import { createTestContext } from '../../test/createTestContext';
import { createTestExhibitor, createTestShow, createTestVisit } from '../../test/factories/records';
import { updateSettings } from '../database/settings';
import { ActiveVisitError } from '../database/visits';
import { startExhibitorVisit } from './startVisit';

test('preselects the template from the categories', async () => {
  const { services, database } = await createTestContext();
  const exhibitor = await createTestExhibitor(database, { categories: ['工业机器人'] });

  const visit = await startExhibitorVisit(services, exhibitor);

  expect(visit.template.industry).toBe('robots');
});

test.each([
  ['ja', 'ja'],
  [null, 'en'],
])(
  'with show language %s and default language en, uses %s',
  async (counterpartLanguage, expectedLanguage) => {
    const { services, database } = await createTestContext();
    await updateSettings(database, { defaultCounterpartLanguage: 'en' });
    const show = await createTestShow(database, { counterpartLanguage });
    const exhibitor = await createTestExhibitor(database, { showId: show.id });

    const visit = await startExhibitorVisit(services, exhibitor);

    expect(visit.counterpartLanguage).toBe(expectedLanguage);
  },
);

test('rejects while a visit in another show is active', async () => {
  const { services, database } = await createTestContext();
  await createTestVisit(database);
  const exhibitor = await createTestExhibitor(database);

  await expect(startExhibitorVisit(services, exhibitor)).rejects.toThrow(ActiveVisitError);
});
