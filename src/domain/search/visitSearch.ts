import type { Clip } from '../clip/clip';
import type { FollowUp } from '../followUp/followUp';
import type { InterpreterTurn } from '../interpreter/interpreterTurn';
import type { IsoDate } from '../time/time';
import type { Visit } from '../visit/visit';
import type { ContactDetails } from '../visit/visitContact';
import type { VisitRecord } from '../visit/visitRecord';
import { normalizeSearchText } from './normalizeText';

export interface VisitSearchRequest {
  readonly showId: string;
  readonly query: string;
  /** Maximum number of visits whose clips, photos and follow-ups are loaded. */
  readonly limit: number;
}

export interface VisitSearchResult {
  readonly request: VisitSearchRequest;
  /** The normalized words of `request.query`. */
  readonly terms: readonly string[];
  /** Newest first. */
  readonly records: readonly VisitRecord[];
  /** Matches on each venue date that occurs in `records`, regardless of `request.limit`. */
  readonly matchCountsByDate: Readonly<Record<IsoDate, number>>;
  readonly hasNextPage: boolean;
}

export interface SearchableText {
  readonly source:
    | 'notes'
    | 'summary'
    | 'keyPoint'
    | 'followUp'
    | 'contact'
    | 'translation'
    | 'transcript'
    | 'conversation';
  readonly text: string;
}

export function listVisitTexts({ notes, summary }: Visit): SearchableText[] {
  const keyPoints = summary?.keyPoints ?? [];
  return [
    { source: 'notes', text: notes },
    ...keyPoints.map<SearchableText>(({ text }) => ({ source: 'keyPoint', text })),
    { source: 'summary', text: summary?.text ?? '' },
  ];
}

export function listClipTexts({ translation, transcript }: Clip): SearchableText[] {
  return [
    { source: 'translation', text: translation },
    { source: 'transcript', text: transcript },
  ];
}

export function listTurnTexts({ translation, original }: InterpreterTurn): SearchableText[] {
  return [translation, original].map((text) => ({ source: 'conversation', text }));
}

export function listFollowUpTexts({ text }: FollowUp): SearchableText[] {
  return [{ source: 'followUp', text }];
}

export function listContactTexts(contact: ContactDetails): SearchableText[] {
  const { name, localName, title, company, localCompany, phones, emails } = contact;
  const person = [name, localName, title].filter(Boolean).join(' · ');
  const accounts = [...phones, ...emails, contact.wechatId, contact.wechatNickname];
  return [person, company, localCompany, ...accounts, contact.note].map((text) => ({
    source: 'contact',
    text,
  }));
}

/** A normalized word contains no space, so it cannot match across two of `texts`. */
export function buildSearchText(texts: readonly Pick<SearchableText, 'text'>[]): string {
  return texts.map(({ text }) => normalizeSearchText(text)).join(' ');
}
