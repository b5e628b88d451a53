import hashString from '@emotion/hash';

import type { InterpreterTurn } from '../interpreter/interpreterTurn';
import { getLocalizedText, type InterfaceLanguage } from '../language/language';
import type { VisitRecord } from '../visit/visitRecord';
import type { SummaryRequest } from './summaryContract';

/** The user's turns that precede a counterpart's turn become its question. */
function collectTurnAnswers(turns: readonly InterpreterTurn[]): SummaryRequest['answers'] {
  const answers: SummaryRequest['answers'] = [];
  let question = '';
  for (const { side, original, translation } of turns) {
    if (side === 'me') {
      question = `${question} ${original}`.trim();
    } else {
      answers.push({ ...(question ? { question } : {}), transcript: original, translation });
      question = '';
    }
  }
  return answers;
}

/** The only data that leaves the phone. Memos join the notes, because both are the user's words. */
export function buildSummaryRequest(
  { visit, clips, turns }: VisitRecord,
  language: InterfaceLanguage,
): SummaryRequest {
  const clipAnswers = clips
    .filter(({ kind, transcript, translation }) => kind === 'answer' && (transcript || translation))
    .map(({ question, transcript, translation }) => ({
      ...(question && { question: getLocalizedText(question.text, language) }),
      transcript,
      translation,
    }));
  const memos = clips.filter(({ kind }) => kind === 'memo').map(({ transcript }) => transcript);
  return {
    language,
    questions: visit.template?.questions.map(({ text }) => getLocalizedText(text, language)) ?? [],
    answers: [...clipAnswers, ...collectTurnAnswers(turns)],
    notes: [visit.notes, ...memos].filter(Boolean).join('\n'),
  };
}

export function hashSummaryRequest(request: SummaryRequest): string {
  return hashString(JSON.stringify(request));
}
