import { updateExhibitor } from '../../src/database/exhibitors';
import { updateShow } from '../../src/database/shows';
import { MS_PER_MINUTE } from '../../src/domain/time/time';
import { finishVisit } from '../../src/services/finishVisit';
import { SHANGHAI_UTC_OFFSET_MINUTES } from '../fakes/fakeDevice';
import type { PreviewContext } from '../preview/PreviewContext';
import { seedEmptyShow, seedExampleShow } from './seedShows';
import { seedVisit } from './seedVisit';
import {
  COMPLETE_VISIT,
  FIRST_DAY_VISITS,
  LONG_EXHIBITOR,
  LONG_SHOW,
  PARTIAL_VISIT,
  PAST_SHOW,
  SCENARIO_TIME,
  UPCOMING_SHOW,
} from './tripData';

const FINISHED_VISIT_BOOTH_CODE = '2B01';
const ACTIVE_VISIT_BOOTH_CODE = '2A09';
const CLOSING_DURATION_MS = 2 * MS_PER_MINUTE;

async function finishSeededVisit({ platform, services }: PreviewContext, visitId: string) {
  platform.clock.advanceTime(CLOSING_DURATION_MS);
  await finishVisit(services, visitId);
}

async function seedTrip(context: PreviewContext) {
  const { clock } = context.platform;
  const { getExhibitor } = await seedExampleShow(context);
  await seedEmptyShow(context, UPCOMING_SHOW);
  await seedEmptyShow(context, PAST_SHOW);
  for (const { boothCode, startTime, ...content } of FIRST_DAY_VISITS) {
    clock.setTimestamp(Date.parse(startTime));
    const { visitId } = await seedVisit(context, getExhibitor(boothCode), content);
    await finishSeededVisit(context, visitId);
  }
  clock.setTimestamp(Date.parse(SCENARIO_TIME));
  const ids = await seedVisit(context, getExhibitor(FINISHED_VISIT_BOOTH_CODE), COMPLETE_VISIT);
  await finishSeededVisit(context, ids.visitId);
  return { ids, getExhibitor };
}

const SCENARIOS = {
  emptyShow: (context) => seedEmptyShow(context, UPCOMING_SHOW),
  async imported(context) {
    const { getExhibitor } = await seedExampleShow(context);
    const { showId, id } = getExhibitor(FINISHED_VISIT_BOOTH_CODE);
    return { showId, exhibitorId: id };
  },
  async sharedBooth(context) {
    const { getExhibitor } = await seedExampleShow(context);
    const { showId, id, boothCode, position } = getExhibitor('1A01');
    for (const code of ['1A02', '1A03', '1A04', '1A05', '1A06']) {
      await updateExhibitor(context.services.database, getExhibitor(code).id, {
        boothCode,
        position,
      });
    }
    return { showId, exhibitorId: id };
  },
  async newVisit(context) {
    const { getExhibitor } = await seedExampleShow(context);
    return seedVisit(context, getExhibitor(ACTIVE_VISIT_BOOTH_CODE), {});
  },
  trip: async (context) => (await seedTrip(context)).ids,
  async activeVisit(context) {
    const { getExhibitor } = await seedTrip(context);
    return seedVisit(context, getExhibitor(ACTIVE_VISIT_BOOTH_CODE), PARTIAL_VISIT);
  },
  async longNames(context) {
    const { ids, getExhibitor } = await seedTrip(context);
    await updateShow(context.services.database, ids.showId, LONG_SHOW);
    await updateExhibitor(context.services.database, ids.exhibitorId, LONG_EXHIBITOR);
    return seedVisit(context, getExhibitor(FINISHED_VISIT_BOOTH_CODE), PARTIAL_VISIT);
  },
} satisfies Record<string, (context: PreviewContext) => Promise<{ showId: string }>>;

/** Returns the ids of the scenario's main records. An id is empty when there is no such record. */
export async function seedScenario(context: PreviewContext, name: keyof typeof SCENARIOS) {
  const { clock } = context.platform;
  clock.utcOffsetMinutes = SHANGHAI_UTC_OFFSET_MINUTES;
  clock.setTimestamp(Date.parse(SCENARIO_TIME));
  return { exhibitorId: '', visitId: '', ...(await SCENARIOS[name](context)) };
}
