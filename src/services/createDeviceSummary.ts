import { type ExtractedSummary, extractSummary } from '../domain/summary/extractSummary';
import type { SummaryDraft } from '../domain/summary/mergeSummary';
import type { VisitRecord } from '../domain/visit/visitRecord';
import { getInterfaceLanguage, type I18n } from '../i18n';
import type { Services } from './Services';

const MAX_LISTED_CATEGORY_COUNT = 3;
const MAX_LISTED_TOPIC_COUNT = 4;

function formatList(i18n: I18n, items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return i18n.t('visitReview.generated.list', {
    items: items.slice(0, -1).join(', '),
    lastItem: items.at(-1),
  });
}

function describeCompany(i18n: I18n, { exhibitor }: VisitRecord): string {
  const categories = exhibitor?.categories.slice(0, MAX_LISTED_CATEGORY_COUNT).join(', ');
  return categories ? i18n.t('visitReview.generated.categories', { categories }) : '';
}

function describeVisit(
  i18n: I18n,
  { clips, turns, photos }: VisitRecord,
  { topics, introduction, remark }: ExtractedSummary,
): string {
  if (topics.length > 0) {
    const topicNames = topics
      .slice(0, MAX_LISTED_TOPIC_COUNT)
      .map((topic) => i18n.t(`visitReview.generated.topicNames.${topic}`));
    return i18n.t('visitReview.generated.topics', { topics: formatList(i18n, topicNames) });
  }
  if (introduction) return '';
  if (remark) return remark;
  const contents = [
    clips.length > 0 && i18n.t('visits.clipCount', { count: clips.length }),
    turns.length > 0 && i18n.t('shows.counts.turns', { count: turns.length }),
    photos.length > 0 && i18n.t('photos.photoCount', { count: photos.length }),
  ].filter((content) => content !== false);
  return contents.length > 0
    ? i18n.t('visitReview.generated.contents', { contents: formatList(i18n, contents) })
    : i18n.t('visitReview.generated.noContents');
}

/** The text says what the company makes and what was covered; the key points carry the details. */
export function createDeviceSummary(
  { platform, i18n }: Pick<Services, 'platform' | 'i18n'>,
  record: VisitRecord,
): SummaryDraft {
  const extracted = extractSummary({
    clips: record.clips,
    turns: record.turns,
    notes: record.visit.notes,
    language: getInterfaceLanguage(i18n),
  });
  const company = extracted.introduction ?? describeCompany(i18n, record);
  return {
    text: `${company} ${describeVisit(i18n, record, extracted)}`.trim(),
    keyPoints: extracted.keyPoints,
    followUps: extracted.followUps,
    source: 'device',
    generatedAt: platform.clock.getTimestamp(),
  };
}
