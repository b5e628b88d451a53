import { getTurnTexts } from '../../domain/interpreter/interpreterTurn';
import { getLocalizedText } from '../../domain/language/language';
import type { ReportBlock } from '../../domain/report/reportDocument';
import type { CompanyReport } from '../../domain/report/tripReport';
import type { VisitRecord } from '../../domain/visit/visitRecord';
import { getInterfaceLanguage, type I18n, joinDetails } from '../../i18n';
import { buildList, buildSection, buildTable, buildText } from './buildBlocks';
import { buildTermsTable } from './buildTermsTable';
import { listContactLines } from './formatContacts';
import {
  formatCompanyName,
  formatCompanyProfile,
  formatDistinctNotes,
  formatSummary,
  formatVisitStart,
  listFollowUpItems,
  listKeyPoints,
} from './formatVisitFields';

/** Selects the Han glyph variants for blocks that quote the counterpart. */
function setCounterpartLanguage(
  { visit }: VisitRecord,
  blocks: readonly ReportBlock[],
): ReportBlock[] {
  return blocks.map((block) => ({ ...block, language: visit.counterpartLanguage }));
}

function buildAnswersTable({ clips }: VisitRecord, i18n: I18n): ReportBlock[] {
  const { t } = i18n;
  return buildTable(
    clips.filter(({ kind }) => kind === 'answer'),
    [
      [
        t('reportDocument.fields.question'),
        3,
        ({ question }) =>
          question
            ? getLocalizedText(question.text, getInterfaceLanguage(i18n))
            : t('reportDocument.freeRecording'),
      ],
      [
        t('reportDocument.fields.answer'),
        4,
        (clip) => clip.translation || clip.transcript || t('reportDocument.noTranscript'),
      ],
      [t('terms.originalWords'), 3, (clip) => (clip.translation === '' ? '' : clip.transcript)],
    ],
  );
}

function buildConversationTable({ turns }: VisitRecord, { t }: I18n): ReportBlock[] {
  return buildTable(turns, [
    [t('reportDocument.fields.speaker'), 1, ({ side }) => t(`reportDocument.speakers.${side}`)],
    [t('reportDocument.fields.statement'), 4, (turn) => getTurnTexts(turn, 'me').primary.text],
    [
      t('reportDocument.fields.counterpartText'),
      3,
      (turn) => getTurnTexts(turn, 'me').secondary?.text ?? '',
    ],
  ]);
}

function buildVisitBlocks(
  record: VisitRecord,
  includesAnswers: boolean,
  i18n: I18n,
): ReportBlock[] {
  const { t } = i18n;
  const images = record.photos.map((photo) => ({
    photo,
    caption: t(`photos.kinds.${photo.kind}`),
  }));
  const followUps = listFollowUpItems(record, i18n);
  const answers = includesAnswers ? buildAnswersTable(record, i18n) : [];
  const conversation = includesAnswers ? buildConversationTable(record, i18n) : [];
  const fields: [title: string, blocks: ReportBlock[]][] = [
    [
      t('reportDocument.fields.contacts'),
      setCounterpartLanguage(record, buildList(listContactLines(record, i18n))),
    ],
    [t('reportDocument.fields.summary'), buildText('paragraph', formatSummary(record, i18n))],
    [t('terms.title'), setCounterpartLanguage(record, buildTermsTable(record.terms, t))],
    [t('reportDocument.fields.keyPoints'), buildList(listKeyPoints(record))],
    [t('reportDocument.fields.notes'), buildText('paragraph', formatDistinctNotes(record, i18n))],
    [t('reportDocument.fields.answers'), setCounterpartLanguage(record, answers)],
    [t('reportDocument.fields.conversation'), setCounterpartLanguage(record, conversation)],
    [t('reportDocument.fields.photos'), images.length > 0 ? [{ type: 'images', images }] : []],
    [
      t('reportDocument.fields.followUps'),
      followUps.length > 0 ? [{ type: 'checklist', items: followUps }] : [],
    ],
  ];
  return fields.flatMap(([title, blocks]) => buildSection(4, title, blocks));
}

export function buildCompanyBlocks(
  { exhibitor, records, latestRecord, rating }: CompanyReport,
  includesAnswers: boolean,
  i18n: I18n,
): ReportBlock[] {
  const blocks = records.flatMap((record, index) => {
    const profile = index === 0 ? formatCompanyProfile(exhibitor, rating) : '';
    const visitLabel = joinDetails([
      records.length > 1 && i18n.t('reportDocument.visitNumber', { number: index + 1 }),
      formatVisitStart(record, i18n),
    ]);
    return [
      ...setCounterpartLanguage(record, buildText('caption', `${profile}\n${visitLabel}`.trim())),
      ...buildVisitBlocks(record, includesAnswers, i18n),
    ];
  });
  return buildSection(3, formatCompanyName(latestRecord, i18n), blocks);
}
