import { createTestContext } from '../../test/createTestContext';
import { createTestExhibitor, createTestVisit } from '../../test/factories/records';
import { getExhibitor } from './exhibitors';
import { setVisitCompanyName, setVisitExhibitor } from './visitCompany';
import { getVisit } from './visits';

test('changing the exhibitor of a finished visit moves the visited flag', async () => {
  const { database } = await createTestContext();
  const visit = await createTestVisit(database, { status: 'finished' });
  const exhibitor = await createTestExhibitor(database, { showId: visit.showId });

  await setVisitExhibitor(database, visit.id, exhibitor.id);

  expect(await getExhibitor(database, visit.exhibitorId)).toMatchObject({ isVisited: false });
  expect(await getExhibitor(database, exhibitor.id)).toMatchObject({ isVisited: true });
});

test('rejects an exhibitor of another show', async () => {
  const { database } = await createTestContext();
  const visit = await createTestVisit(database);
  const exhibitor = await createTestExhibitor(database);

  await expect(setVisitExhibitor(database, visit.id, exhibitor.id)).rejects.toThrow(exhibitor.id);
  expect(await getVisit(database, visit.id)).toEqual(visit);
});

test('a typed name replaces the exhibitor', async () => {
  const { database } = await createTestContext();
  const visit = await createTestVisit(database, { status: 'finished' });

  await setVisitCompanyName(database, visit.id, ' Acme ');

  expect(await getVisit(database, visit.id)).toMatchObject({
    exhibitorId: null,
    companyName: 'Acme',
  });
  expect(await getExhibitor(database, visit.exhibitorId)).toMatchObject({ isVisited: false });
});
