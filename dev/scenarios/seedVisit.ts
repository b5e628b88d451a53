import { updateVisit } from '../../src/database/visits';
import type { Exhibitor } from '../../src/domain/exhibitor/exhibitor';
import type { InterfaceLanguage } from '../../src/domain/language/language';
import { MS_PER_MINUTE } from '../../src/domain/time/time';
import type { Visit } from '../../src/domain/visit/visit';
import { getInterfaceLanguage } from '../../src/i18n';
import { startExhibitorVisit } from '../../src/services/startVisit';
import { PICTURE_URIS } from '../fakes/cameraPictures';
import { type AnswerTopic, SUPPLIER_ANSWERS } from '../fakes/supplierAnswers';
import type { PreviewContext } from '../preview/PreviewContext';
import { ANSWER_QUESTIONS } from './answerQuestions';
import { seedClip } from './seedClip';

const CHARACTER_DURATION_MS = 300;
const QUESTION_INTERVAL_MS = 3 * MS_PER_MINUTE;

export interface VisitContent {
  readonly topics?: readonly AnswerTopic[];
  readonly photoKinds?: readonly (keyof typeof PICTURE_URIS)[];
  readonly completedCheckpointCount?: number;
  readonly notes?: Readonly<Record<InterfaceLanguage, string>>;
  readonly rating?: number;
}

async function recordAnswer(context: PreviewContext, visit: Visit, topic: AnswerTopic) {
  const { platform, services } = context;
  const transcript = SUPPLIER_ANSWERS[topic][visit.counterpartLanguage];
  platform.transcriber.enqueueTranscript(transcript);
  await seedClip(
    context,
    {
      visitId: visit.id,
      question: ANSWER_QUESTIONS[topic],
      kind: 'answer',
      sourceLanguage: visit.counterpartLanguage,
      targetLanguage: getInterfaceLanguage(services.i18n),
    },
    transcript.length * CHARACTER_DURATION_MS,
  );
  platform.clock.advanceTime(QUESTION_INTERVAL_MS);
}

/** Starts a visit, adds `content` to it and leaves it active. */
export async function seedVisit(
  context: PreviewContext,
  exhibitor: Exhibitor,
  content: VisitContent,
) {
  const { services } = context;
  const {
    topics = [],
    photoKinds = [],
    completedCheckpointCount = 0,
    notes,
    rating = null,
  } = content;
  const visit = await startExhibitorVisit(services, exhibitor);
  const checkpoints = visit.template?.checkpoints ?? [];

  for (const topic of topics) await recordAnswer(context, visit, topic);
  for (const kind of photoKinds) {
    await services.mediaStore.savePhoto({ visitId: visit.id, sourceUri: PICTURE_URIS[kind], kind });
  }
  await updateVisit(services.database, visit.id, {
    completedCheckpointIds: checkpoints.slice(0, completedCheckpointCount).map(({ id }) => id),
    notes: notes?.[getInterfaceLanguage(services.i18n)] ?? '',
    rating,
  });
  return { showId: visit.showId, exhibitorId: exhibitor.id, visitId: visit.id };
}
