import { strToU8 } from 'fflate';

import examplePack from '../../examples/shanghai-automation-2027.json';
import { getShowExhibitors, updateExhibitor } from '../../src/database/exhibitors';
import { getVisitFollowUps, updateFollowUp } from '../../src/database/followUps';
import { updateSettings } from '../../src/database/settings';
import { updateShow } from '../../src/database/shows';
import { confirmTerms, getVisitTerms } from '../../src/database/terms';
import { updateVisit } from '../../src/database/visits';
import { parsePack } from '../../src/domain/pack/parsePack';
import { getInterfaceLanguage } from '../../src/i18n';
import { finishVisit } from '../../src/services/finishVisit';
import { importPack } from '../../src/services/importPack';
import type { Services } from '../../src/services/Services';
import { startExhibitorVisit, startQuickVisit } from '../../src/services/startVisit';
import type { FakePlatform } from '../fakes/createFakePlatform';
import { SHANGHAI_UTC_OFFSET_MINUTES } from '../fakes/fakeDevice';
import { ANSWER_QUESTIONS } from './answerQuestions';
import { planReferenceTrip, type VisitPlan } from './referenceTripPlan';
import { seedClip } from './seedClip';

const CLIP_DURATION_MS = 1500;
const PHOTO_KINDS = ['booth', 'product', 'product', 'product', 'booth', 'card'] as const;
const UNVISITED_TARGET_BOOTH_CODES = ['1A03', '2B09', '3A06'];
const AUTHORS = {
  en: { authorName: 'Minjun Kim', department: 'Purchasing' },
  ko: { authorName: '김민준', department: '구매팀' },
};
const PURPOSES = {
  en: 'Find second sources for the servo motors and reducers of the next palletising robot.',
  ko: '차기 팔레타이징 로봇용 서보 모터 및 감속기 이원화 업체 발굴',
};

interface TripContext {
  readonly services: Services;
  readonly platform: Pick<FakePlatform, 'clock' | 'microphone' | 'transcriber' | 'translator'>;
}

interface TripOptions {
  /** The source of every photo. */
  readonly photoUri: string;
}

async function importShow(services: Services): Promise<string> {
  const pack = await parsePack('reference-trip.json', strToU8(JSON.stringify(examplePack)));
  if (!pack.show) throw new Error('The example pack has no show details');
  return (await importPack(services, pack, pack.show)).showId;
}

async function recordAnswers(context: TripContext, visitId: string, plan: VisitPlan) {
  const { platform, services } = context;
  const targetLanguage = getInterfaceLanguage(services.i18n);
  for (const { topic, texts } of plan.answers) {
    platform.transcriber.enqueueTranscript(texts[plan.language]);
    if (plan.language !== targetLanguage)
      platform.translator.enqueueTranslation(texts[targetLanguage]);
    await seedClip(
      context,
      {
        visitId,
        question: ANSWER_QUESTIONS[topic],
        kind: 'answer',
        sourceLanguage: plan.language,
        targetLanguage,
      },
      CLIP_DURATION_MS,
    );
  }
}

async function reviewVisit({ database }: Services, visitId: string, plan: VisitPlan) {
  if (plan.hasConfirmedTerms) {
    const termIds = (await getVisitTerms(database, visitId)).map(({ id }) => id);
    await confirmTerms(database, visitId, termIds);
  }
  for (const { id } of await getVisitFollowUps(database, visitId))
    await updateFollowUp(database, id, plan.followUpChanges);
}

async function completeVisit(
  context: TripContext,
  visitId: string,
  plan: VisitPlan,
  photoUri: string,
) {
  const { platform, services } = context;
  await updateVisit(services.database, visitId, {
    counterpartLanguage: plan.language,
    notes: plan.notes[getInterfaceLanguage(services.i18n)],
    rating: plan.rating,
  });
  await recordAnswers(context, visitId, plan);
  for (const kind of PHOTO_KINDS)
    await services.mediaStore.savePhoto({
      visitId,
      kind,
      sourceUri: photoUri,
    });
  platform.clock.setTimestamp(plan.startedAt + plan.durationMs);
  await finishVisit(services, visitId);
  await reviewVisit(services, visitId, plan);
}

/**
 * Seeds a deterministic, fictional trip of 45 visits and 270 photos through the app's services, in
 * the interface language. It has four spoken languages, repeat visits and unnamed quick visits.
 */
export async function seedReferenceTrip(context: TripContext, { photoUri }: TripOptions) {
  const { platform, services } = context;
  const { database } = services;
  const language = getInterfaceLanguage(services.i18n);
  const plans = planReferenceTrip();
  const showId = await importShow(services);
  const exhibitors = await getShowExhibitors(database, showId);
  const exhibitorsByBooth = new Map(
    exhibitors.map((exhibitor) => [exhibitor.boothCode, exhibitor]),
  );

  await updateSettings(database, AUTHORS[language]);
  await updateShow(database, showId, { reportPurpose: PURPOSES[language] });
  const visitedTargets = plans.flatMap(({ exhibitor }, index) =>
    exhibitor && index % 3 === 0 ? exhibitor.booth : [],
  );
  for (const boothCode of [...visitedTargets, ...UNVISITED_TARGET_BOOTH_CODES]) {
    const target = exhibitorsByBooth.get(boothCode);
    if (target) await updateExhibitor(database, target.id, { isTarget: true });
  }

  platform.clock.utcOffsetMinutes = SHANGHAI_UTC_OFFSET_MINUTES;
  for (const plan of plans) {
    platform.clock.setTimestamp(plan.startedAt);
    const exhibitor = plan.exhibitor && exhibitorsByBooth.get(plan.exhibitor.booth);
    const visit = exhibitor
      ? await startExhibitorVisit(services, exhibitor)
      : await startQuickVisit(services, showId);
    await completeVisit(context, visit.id, plan, photoUri);
  }
  return { showId };
}
