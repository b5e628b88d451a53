import { z } from 'zod';

import { INTERFACE_LANGUAGES, LANGUAGES } from '../language/language';
import { LANGUAGE_ERROR_CODES } from '../language/LanguageError';
import { PHOTO_KINDS } from '../photo/photo';
import { INDUSTRIES } from '../template/template';
import { TERM_KINDS } from '../terms/term';
import type { BackupRecords } from './backupRecords';

const MAX_TIMESTAMP = Date.UTC(9999, 0);
const MAX_UTC_OFFSET_MINUTES = 24 * 60;
const MAX_PLAN_EDGE_PX = 100_000;

export const timestampSchema = z.number().min(-MAX_TIMESTAMP).max(MAX_TIMESTAMP);

/** An id is also a path segment. */
const id = z.string().regex(/^[\w-]{1,64}$/);
const text = z.string();
const language = z.enum(LANGUAGES);
const localizedText = z.partialRecord(language, text.optional());
const source = z.enum(['pack', 'manual']);
const planEdge = z.number().min(0).max(MAX_PLAN_EDGE_PX);
const visitChildFields = { id, visitId: id };
const languagePairFields = { sourceLanguage: language, targetLanguage: language };
const generatedItemFields = { sourceKey: text.nullable(), isEdited: z.boolean() };

const show = z.object({
  id,
  name: text,
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  city: text.nullable(),
  packVersion: text.nullable(),
  importedAt: timestampSchema,
  counterpartLanguage: language.nullable(),
  localCurrency: text.nullable(),
  reportPurpose: text,
  reportConclusion: text.nullable(),
});

const hall = z.object({
  id,
  showId: id,
  name: text,
  planImagePath: text.nullable(),
  widthPx: planEdge,
  heightPx: planEdge,
  planSource: source.nullable(),
});

const exhibitor = z.object({
  id,
  showId: id,
  name: text,
  localName: text.nullable(),
  boothCode: text,
  hallId: id.nullable(),
  hallName: text.nullable(),
  position: z.object({ x: z.number(), y: z.number(), source }).nullable(),
  country: text.nullable(),
  categories: z.array(text),
  website: text.nullable(),
  note: text,
  isTarget: z.boolean(),
  isVisited: z.boolean(),
  source,
});

const question = z.object({
  id: text,
  text: localizedText,
  termKinds: z.array(z.enum(TERM_KINDS)),
});

const template = z.object({
  id: text,
  industry: z.enum(INDUSTRIES).nullable(),
  title: localizedText,
  questions: z.array(question),
  checkpoints: z.array(z.object({ id: text, label: localizedText })),
  isBuiltIn: z.boolean(),
});

const summary = z.object({
  text,
  isTextEdited: z.boolean(),
  keyPoints: z.array(z.object({ id: text, text, ...generatedItemFields })),
  source: z.enum(['device', 'cloud']),
  requestHash: text.optional(),
  generatedAt: timestampSchema,
});

const visit = z.object({
  id,
  showId: id,
  exhibitorId: id.nullable(),
  companyName: text,
  template: template.nullable(),
  status: z.enum(['active', 'finished']),
  startedAt: timestampSchema,
  finishedAt: timestampSchema.nullable(),
  utcOffsetMinutes: z.number().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES),
  counterpartLanguage: language,
  notes: text,
  completedCheckpointIds: z.array(text),
  summary: summary.nullable(),
  dismissedSourceKeys: z.array(text),
  rating: z.int().min(1).max(5).nullable(),
  isCloudSummaryPending: z.boolean(),
});

const clip = z.object({
  ...visitChildFields,
  ...languagePairFields,
  question: question.nullable(),
  kind: z.enum(['answer', 'memo']),
  audioPath: text,
  durationMs: z.number(),
  waveform: z.array(z.number()),
  transcript: text,
  segments: z.array(z.object({ text, startMs: z.number(), endMs: z.number() })),
  translation: text,
  status: z.enum(['recording', 'recorded', 'transcribing', 'done', 'failed']),
  errorCode: z.enum(LANGUAGE_ERROR_CODES).exclude(['cancelled']).nullable(),
  recordedAt: timestampSchema,
});

const photo = z.object({
  ...visitChildFields,
  path: text,
  thumbnailPath: text,
  widthPx: z.number(),
  heightPx: z.number(),
  kind: z.enum(PHOTO_KINDS),
  isCardRead: z.boolean(),
  takenAt: timestampSchema,
});

const contact = z.object({
  ...visitChildFields,
  photoId: id.nullable(),
  source: z.enum(['card', 'qrContact', 'qrWechat', 'qrText', 'manual']),
  qrPayload: text.nullable(),
  isConfirmed: z.boolean(),
  name: text,
  localName: text,
  title: text,
  company: text,
  localCompany: text,
  phones: z.array(text),
  emails: z.array(text),
  website: text,
  wechatId: text,
  wechatNickname: text,
  note: text,
  createdAt: timestampSchema,
});

const followUp = z.object({
  ...visitChildFields,
  ...generatedItemFields,
  text,
  dueDate: z.iso.date().nullable(),
  isDone: z.boolean(),
  createdAt: timestampSchema,
});

const termValue = z.object({
  kind: z.enum(TERM_KINDS),
  min: z.number().nullable(),
  max: z.number().nullable(),
  unit: text.nullable(),
  code: text.nullable(),
  quantityBreak: z.number().optional(),
  taxBasis: z.enum(['included', 'excluded']).optional(),
});

const termEvidence = z.object({
  sourceKind: z.enum(['clip', 'turn', 'notes']),
  sourceId: text,
  language,
  sentence: text,
  startIndex: z.number(),
  endIndex: z.number(),
  startMs: z.number(),
});

const term = z.object({
  ...visitChildFields,
  ...generatedItemFields,
  value: termValue,
  product: text,
  evidence: termEvidence.nullable(),
  isConfirmed: z.boolean(),
  sortIndex: z.number(),
});

const turn = z.object({
  id,
  visitId: id.nullable(),
  side: z.enum(['me', 'them']),
  ...languagePairFields,
  original: text,
  translation: text,
  audioPath: text.nullable(),
  spokenAt: timestampSchema,
});

const phrase = z.object({
  id,
  text,
  language,
  translation: text,
  targetLanguage: language,
  usedCount: z.number(),
  createdAt: timestampSchema,
});

/** Parsing the stored settings with it removes the fields that a backup excludes. */
export const settingsSchema = z.object({
  id,
  interfaceLanguage: z.enum(INTERFACE_LANGUAGES).nullable(),
  defaultCounterpartLanguage: language,
  authorName: text,
  department: text,
});

export const recordsSchema: z.ZodType<BackupRecords> = z.object({
  shows: z.array(show),
  halls: z.array(hall),
  exhibitors: z.array(exhibitor),
  visits: z.array(visit),
  clips: z.array(clip),
  photos: z.array(photo),
  contacts: z.array(contact),
  followUps: z.array(followUp),
  terms: z.array(term),
  turns: z.array(turn),
  templates: z.array(template.extend({ id, sortIndex: z.number() })),
  phrases: z.array(phrase),
  settings: z.array(settingsSchema).max(1),
});
