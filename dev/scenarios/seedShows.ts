import { getShowExhibitors, updateExhibitor } from '../../src/database/exhibitors';
import { createShow } from '../../src/database/shows';
import type { Exhibitor } from '../../src/domain/exhibitor/exhibitor';
import { parsePack } from '../../src/domain/pack/parsePack';
import type { Show } from '../../src/domain/show/show';
import { importPack } from '../../src/services/importPack';
import type { PreviewContext } from '../preview/PreviewContext';
import { createExamplePackFile } from './examplePack';
import { TARGET_BOOTH_CODES } from './tripData';

export async function seedEmptyShow(
  { platform, services }: PreviewContext,
  details: Pick<Show, 'name' | 'city' | 'startDate' | 'endDate'>,
) {
  const show = await createShow(services.database, {
    ...details,
    importedAt: platform.clock.getTimestamp(),
    packVersion: null,
    counterpartLanguage: null,
    localCurrency: null,
    reportPurpose: '',
    reportConclusion: null,
  });
  return { showId: show.id };
}

/** Imports the example pack and stars its targets. */
export async function seedExampleShow({ services }: PreviewContext) {
  const file = createExamplePackFile();
  const pack = await parsePack(file.name, new Uint8Array(await file.arrayBuffer()));
  if (!pack.show) throw new Error(`${file.name} has no show details`);
  const { showId } = await importPack(services, pack, pack.show);
  const exhibitors = await getShowExhibitors(services.database, showId);

  function getExhibitor(boothCode: string): Exhibitor {
    const exhibitor = exhibitors.find((candidate) => candidate.boothCode === boothCode);
    if (!exhibitor) throw new Error(`${file.name} has no exhibitor with boothCode ${boothCode}`);
    return exhibitor;
  }

  for (const boothCode of TARGET_BOOTH_CODES) {
    await updateExhibitor(services.database, getExhibitor(boothCode).id, { isTarget: true });
  }
  return { getExhibitor };
}
