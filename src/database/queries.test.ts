import { firstValueFrom, take, toArray } from 'rxjs';

import { createTestDatabase } from '../../test/createTestDatabase';
import {
  createTestClip,
  createTestExhibitor,
  createTestHall,
  createTestShow,
  createTestVisit,
} from '../../test/factories/records';
import { DEFAULT_SETTINGS } from '../domain/settings/settings';
import { deleteShowRows } from './cascadingDeletes';
import { getClipsByStatus } from './clips';
import { getShowHalls } from './halls';
import { getSettings, updateSettings } from './settings';
import { observeShow, updateShow } from './shows';
import { observeShowSummary } from './showSummaries';

let database;
let show;
beforeEach(async () => {
  database = await createTestDatabase();
  show = await createTestShow(database);
});

function collectEmissions(observable, emissionCount) {
  return firstValueFrom(observable.pipe(take(emissionCount), toArray()));
}

test('an observer emits a field edit and skips a write that leaves its result unchanged', async () => {
  const emissions = collectEmissions(observeShow(database, show.id), 2);

  await createTestShow(database);
  await updateShow(database, show.id, { name: 'Renamed' });

  expect(await emissions).toEqual([show, { ...show, name: 'Renamed' }]);
});

test('an observer emits null after deletion', async () => {
  const emissions = collectEmissions(observeShow(database, show.id), 2);

  await deleteShowRows(database, show.id);

  expect(await emissions).toEqual([show, null]);
});

test('a show summary counts an exhibitor with two visits once and excludes other shows', async () => {
  const showId = show.id;
  const target = await createTestExhibitor(database, { showId, isTarget: true });
  await createTestExhibitor(database, { showId, isTarget: true });
  await createTestVisit(database, { exhibitorId: target.id, status: 'finished' });
  await createTestVisit(database, { exhibitorId: target.id, status: 'finished' });
  await createTestVisit(database, { showId, status: 'finished' });
  await createTestVisit(database, { status: 'finished' });

  expect(await firstValueFrom(observeShowSummary(database, showId))).toEqual({
    show,
    exhibitorCount: 3,
    targetCount: 2,
    visitedCount: 2,
    visitedTargetCount: 1,
    visitCount: 3,
  });
});

test('halls are sorted by the number in their name', async () => {
  await createTestHall(database, { showId: show.id, name: 'Hall 10' });
  await createTestHall(database, { showId: show.id, name: 'Hall 2' });

  expect(await getShowHalls(database, show.id)).toMatchObject([
    { name: 'Hall 2' },
    { name: 'Hall 10' },
  ]);
});

test('clips with the requested statuses are returned oldest first', async () => {
  const { id: visitId } = await createTestVisit(database);
  const newerClip = await createTestClip(database, { visitId, status: 'recorded', recordedAt: 20 });
  const olderClip = await createTestClip(database, { visitId, status: 'failed', recordedAt: 3 });
  await createTestClip(database, { visitId, status: 'done' });

  expect(await getClipsByStatus(database, 'recorded', 'failed')).toEqual([olderClip, newerClip]);
});

test('settings merge concurrent updates over the defaults', async () => {
  await Promise.all([
    updateSettings(database, { interfaceLanguage: 'ko' }),
    updateSettings(database, { defaultCounterpartLanguage: 'ja' }),
  ]);

  expect(await getSettings(database)).toMatchObject({
    ...DEFAULT_SETTINGS,
    interfaceLanguage: 'ko',
    defaultCounterpartLanguage: 'ja',
  });
});
