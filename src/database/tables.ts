import type { Clip } from '../domain/clip/clip';
import type { Exhibitor } from '../domain/exhibitor/exhibitor';
import type { FollowUp } from '../domain/followUp/followUp';
import type { InterpreterTurn } from '../domain/interpreter/interpreterTurn';
import type { Photo } from '../domain/photo/photo';
import type { Phrase } from '../domain/phrase/phrase';
import { buildSearchKeys, type SearchKeys } from '../domain/search/searchKeys';
import {
  buildSearchText,
  listClipTexts,
  listContactTexts,
  listFollowUpTexts,
  listTurnTexts,
  listVisitTexts,
} from '../domain/search/visitSearch';
import type { Settings } from '../domain/settings/settings';
import type { Hall } from '../domain/show/hall';
import type { Show } from '../domain/show/show';
import type { CustomTemplate } from '../domain/template/template';
import type { Term } from '../domain/terms/visitTerm';
import { getLocalDate } from '../domain/time/time';
import type { Visit } from '../domain/visit/visit';
import type { Contact } from '../domain/visit/visitContact';
import { defineTable, type Entity } from './defineTable';

// Every value exported from this module is a table of the schema. A change needs a migration.

function deriveSearchText<T>(listTexts: (entity: T) => readonly { text: string }[]) {
  return {
    names: ['searchText'] as const,
    deriveValues: (entity: T) => ({ searchText: buildSearchText(listTexts(entity)) }),
  };
}

export const showsTable = defineTable<Show>({
  name: 'shows',
  fields: {
    name: 'string',
    startDate: 'string',
    endDate: 'string',
    city: 'string?',
    packVersion: 'string?',
    importedAt: 'number',
    counterpartLanguage: 'string?',
    localCurrency: 'string?',
    reportPurpose: 'string',
    reportConclusion: 'string?',
  },
});

export const hallsTable = defineTable<Hall>({
  name: 'halls',
  fields: {
    showId: 'string',
    name: 'string',
    planImagePath: 'string?',
    widthPx: 'number',
    heightPx: 'number',
    planSource: 'string?',
  },
  indexedFields: ['showId'],
});

export const exhibitorsTable = defineTable<Exhibitor, keyof SearchKeys>({
  name: 'exhibitors',
  fields: {
    showId: 'string',
    name: 'string',
    localName: 'string?',
    boothCode: 'string',
    hallId: 'string?',
    hallName: 'string?',
    position: 'json',
    country: 'string?',
    categories: 'json',
    website: 'string?',
    note: 'string',
    isTarget: 'boolean',
    isVisited: 'boolean',
    source: 'string',
  },
  indexedFields: ['showId'],
  derivedFields: {
    names: ['searchText', 'rankText', 'sortKey', 'locationKey'],
    deriveValues: buildSearchKeys,
  },
});

export const templatesTable = defineTable<CustomTemplate>({
  name: 'templates',
  fields: {
    industry: 'string?',
    title: 'json',
    questions: 'json',
    checkpoints: 'json',
    isBuiltIn: 'boolean',
    sortIndex: 'number',
  },
});

export const visitsTable = defineTable<Visit, 'searchText' | 'localDate'>({
  name: 'visits',
  fields: {
    showId: 'string',
    exhibitorId: 'string?',
    companyName: 'string',
    template: 'json',
    status: 'string',
    startedAt: 'number',
    finishedAt: 'number?',
    utcOffsetMinutes: 'number',
    counterpartLanguage: 'string',
    notes: 'string',
    completedCheckpointIds: 'json',
    summary: 'json',
    dismissedSourceKeys: 'json',
    rating: 'number?',
    isCloudSummaryPending: 'boolean',
  },
  indexedFields: ['showId', 'exhibitorId', 'status'],
  derivedFields: {
    names: ['searchText', 'localDate'],
    deriveValues: (visit) => ({
      searchText: buildSearchText([{ text: visit.companyName }, ...listVisitTexts(visit)]),
      localDate: getLocalDate(visit.startedAt, visit.utcOffsetMinutes),
    }),
  },
});

export const clipsTable = defineTable<Clip, 'searchText'>({
  name: 'clips',
  fields: {
    visitId: 'string',
    question: 'json',
    kind: 'string',
    audioPath: 'string',
    durationMs: 'number',
    waveform: 'json',
    sourceLanguage: 'string',
    targetLanguage: 'string',
    transcript: 'string',
    segments: 'json',
    translation: 'string',
    status: 'string',
    errorCode: 'string?',
    recordedAt: 'number',
  },
  indexedFields: ['visitId', 'status'],
  derivedFields: deriveSearchText(listClipTexts),
});

export const photosTable = defineTable<Photo>({
  name: 'photos',
  fields: {
    visitId: 'string',
    path: 'string',
    thumbnailPath: 'string',
    widthPx: 'number',
    heightPx: 'number',
    kind: 'string',
    isCardRead: 'boolean',
    takenAt: 'number',
  },
  indexedFields: ['visitId'],
});

export const contactsTable = defineTable<Contact, 'searchText'>({
  name: 'contacts',
  fields: {
    visitId: 'string',
    photoId: 'string?',
    source: 'string',
    qrPayload: 'string?',
    isConfirmed: 'boolean',
    name: 'string',
    localName: 'string',
    title: 'string',
    company: 'string',
    localCompany: 'string',
    phones: 'json',
    emails: 'json',
    website: 'string',
    wechatId: 'string',
    wechatNickname: 'string',
    note: 'string',
    createdAt: 'number',
  },
  indexedFields: ['visitId'],
  derivedFields: deriveSearchText(listContactTexts),
});

export const followUpsTable = defineTable<FollowUp, 'searchText'>({
  name: 'follow_ups',
  fields: {
    visitId: 'string',
    text: 'string',
    dueDate: 'string?',
    isDone: 'boolean',
    sourceKey: 'string?',
    isEdited: 'boolean',
    createdAt: 'number',
  },
  indexedFields: ['visitId'],
  derivedFields: deriveSearchText(listFollowUpTexts),
});

export const termsTable = defineTable<Term>({
  name: 'terms',
  fields: {
    visitId: 'string',
    value: 'json',
    product: 'string',
    evidence: 'json',
    sourceKey: 'string?',
    isConfirmed: 'boolean',
    isEdited: 'boolean',
    sortIndex: 'number',
  },
  indexedFields: ['visitId'],
});

export const phrasesTable = defineTable<Phrase>({
  name: 'phrases',
  fields: {
    text: 'string',
    language: 'string',
    translation: 'string',
    targetLanguage: 'string',
    usedCount: 'number',
    createdAt: 'number',
  },
});

export const interpreterTurnsTable = defineTable<InterpreterTurn, 'searchText'>({
  name: 'interpreter_turns',
  fields: {
    visitId: 'string?',
    side: 'string',
    sourceLanguage: 'string',
    targetLanguage: 'string',
    original: 'string',
    translation: 'string',
    audioPath: 'string?',
    spokenAt: 'number',
  },
  indexedFields: ['visitId'],
  derivedFields: deriveSearchText(listTurnTexts),
});

export const settingsTable = defineTable<Settings & Entity>({
  name: 'settings',
  fields: {
    interfaceLanguage: 'string?',
    defaultCounterpartLanguage: 'string',
    isCloudSummaryEnabled: 'boolean',
    consentAt: 'number?',
    backendUrl: 'string',
    authorName: 'string',
    department: 'string',
    reportFormat: 'string?',
    showBackups: 'json',
  },
});

export interface PendingDeletion extends Entity {
  /** A file or directory, relative to the document directory. */
  readonly path: string;
}

export const pendingDeletionsTable = defineTable<PendingDeletion>({
  name: 'pending_deletions',
  fields: { path: 'string' },
});
