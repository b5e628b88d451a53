import { generateId } from '../../src/database/generateId';
import type { Clip } from '../../src/domain/clip/clip';
import type { Exhibitor } from '../../src/domain/exhibitor/exhibitor';
import type { FollowUp } from '../../src/domain/followUp/followUp';
import type { InterpreterTurn } from '../../src/domain/interpreter/interpreterTurn';
import {
  getClipAudioPath,
  getPhotoPath,
  getThumbnailPath,
} from '../../src/domain/media/mediaPaths';
import type { Photo } from '../../src/domain/photo/photo';
import type { Hall } from '../../src/domain/show/hall';
import type { Show } from '../../src/domain/show/show';
import { MS_PER_MINUTE } from '../../src/domain/time/time';
import type { Visit } from '../../src/domain/visit/visit';
import { type Contact, EMPTY_CONTACT_DETAILS } from '../../src/domain/visit/visitContact';

/** 10:00 in Shanghai on the first day of the default show. */
const DEFAULT_TIMESTAMP = Date.UTC(2027, 2, 16, 2);

export function buildShow(overrides: Partial<Show> = {}): Show {
  return {
    id: generateId(),
    name: 'Shanghai Automation Expo',
    startDate: '2027-03-16',
    endDate: '2027-03-19',
    city: 'Shanghai',
    packVersion: null,
    importedAt: DEFAULT_TIMESTAMP,
    counterpartLanguage: 'zh',
    localCurrency: null,
    reportPurpose: '',
    reportConclusion: null,
    ...overrides,
  };
}

export function buildHall(overrides: Partial<Hall> = {}): Hall {
  return {
    id: generateId(),
    showId: 'show',
    name: 'Hall 1',
    planImagePath: null,
    widthPx: 0,
    heightPx: 0,
    planSource: null,
    ...overrides,
  };
}

export function buildExhibitor(overrides: Partial<Exhibitor> = {}): Exhibitor {
  return {
    id: generateId(),
    showId: 'show',
    name: 'Hengli Servo',
    localName: null,
    boothCode: 'A101',
    hallId: null,
    hallName: null,
    position: null,
    country: null,
    categories: [],
    website: null,
    note: '',
    isTarget: false,
    isVisited: false,
    source: 'pack',
    ...overrides,
  };
}

/** Active unless `overrides.status` is `finished`, in which case it lasted 15 minutes. */
export function buildVisit(overrides: Partial<Visit> = {}): Visit {
  const { status = 'active', startedAt = DEFAULT_TIMESTAMP } = overrides;
  return {
    id: generateId(),
    showId: 'show',
    exhibitorId: 'exhibitor',
    companyName: '',
    template: null,
    status,
    startedAt,
    finishedAt: status === 'finished' ? startedAt + 15 * MS_PER_MINUTE : null,
    utcOffsetMinutes: 480,
    counterpartLanguage: 'zh',
    notes: '',
    completedCheckpointIds: [],
    summary: null,
    dismissedSourceKeys: [],
    rating: null,
    isCloudSummaryPending: false,
    ...overrides,
  };
}

export function buildClip(overrides: Partial<Clip> = {}): Clip {
  const { id = generateId(), visitId = 'visit' } = overrides;
  return {
    id,
    visitId,
    question: null,
    kind: 'answer',
    audioPath: getClipAudioPath(visitId, id),
    durationMs: 20_000,
    waveform: [0.2, 0.8, 0.5],
    sourceLanguage: 'zh',
    targetLanguage: 'en',
    transcript: '',
    segments: [],
    translation: '',
    status: 'done',
    errorCode: null,
    recordedAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  const { id = generateId(), visitId = 'visit' } = overrides;
  return {
    id,
    visitId,
    path: getPhotoPath(visitId, id),
    thumbnailPath: getThumbnailPath(visitId, id),
    widthPx: 1600,
    heightPx: 1200,
    kind: 'booth',
    isCardRead: false,
    takenAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

export function buildContact(overrides: Partial<Contact> = {}): Contact {
  return {
    ...EMPTY_CONTACT_DETAILS,
    id: generateId(),
    visitId: 'visit',
    photoId: null,
    source: 'manual',
    qrPayload: null,
    isConfirmed: true,
    name: 'Li Wei',
    createdAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

export function buildFollowUp(overrides: Partial<FollowUp> = {}): FollowUp {
  return {
    id: generateId(),
    visitId: 'visit',
    text: 'Send the drawing',
    dueDate: null,
    isDone: false,
    sourceKey: null,
    isEdited: false,
    createdAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

export function buildTurn(overrides: Partial<InterpreterTurn> = {}): InterpreterTurn {
  return {
    id: generateId(),
    visitId: null,
    side: 'them',
    sourceLanguage: 'zh',
    targetLanguage: 'en',
    original: '起订量是五十台。',
    translation: 'The minimum order is 50 units.',
    audioPath: null,
    spokenAt: 0,
    ...overrides,
  };
}
