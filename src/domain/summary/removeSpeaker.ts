const ENGLISH_VERBS = 'make|manufacture|produce|build|sell|develop|speciali[sz]e';
const ENGLISH_SUBJECT_PATTERN = new RegExp(`^we (?:mainly |also )?(${ENGLISH_VERBS})\\b`, 'i');
const SECOND_VERB_PATTERN = new RegExp(
  `(?:,|\\band|\\bbut) (?:${ENGLISH_VERBS}|also|are|can|design|do|export|have|offer|provide|ship|supply)\\b`,
  'i',
);
const KOREAN_SUBJECT_PATTERN = /^(?:(?:저희|우리)(?: 회사)?|당사)(?:에서)?는 /;
const PRONOUN_PATTERN = /\b(?:we|our|ours|ourselves|us|i|my|you|your)\b|저희|우리|당사|귀사/i;

/**
 * Rewrites "We make motors." as "Makes motors.". Returns null when the result would still read as
 * the user's own words, or would be ungrammatical.
 */
export function removeSpeaker(sentence: string): string | null {
  const isKorean = /[가-힣]/.test(sentence);
  const isSimpleClause =
    ENGLISH_SUBJECT_PATTERN.test(sentence) && !SECOND_VERB_PATTERN.test(sentence);
  if (!isKorean && !isSimpleClause) return null;
  const text = isKorean
    ? sentence.replace(KOREAN_SUBJECT_PATTERN, '')
    : sentence
        .replace(ENGLISH_SUBJECT_PATTERN, '$1s')
        .replace(/^./, (letter) => letter.toUpperCase());
  return PRONOUN_PATTERN.test(text) ? null : text;
}
