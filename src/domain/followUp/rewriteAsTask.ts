const ENGLISH_SEND = '(?:send|e-?mail|forward)';
const ENGLISH_OBJECT = '(\\S+(?: \\S+){0,6}?)';
const KOREAN_OBJECT = '(\\S+(?: \\S+){0,3})[을를]';

/** Group 1 of each pattern is the item to be sent. */
const REWRITE_RULES = [
  {
    pattern: `(?:I|We)(?: will|['’]ll) ${ENGLISH_SEND} (?:you )?${ENGLISH_OBJECT}(?: to you)?`,
    formatTask: (item: string) => `Receive ${item}`,
  },
  {
    pattern: `(?:Please|(?:Can|Could) you(?: please)?) ${ENGLISH_SEND} (?:us |me )?(?:your )?${ENGLISH_OBJECT}(?: to us| to me)?`,
    formatTask: (item: string) => `Send ${item}`,
  },
  {
    pattern: `(?:제가 |저희가 )?${KOREAN_OBJECT} (?:보내|전달해?|송부해?|발송해)? ?드(?:리겠습니다|릴게요)`,
    formatTask: (item: string) => `${item} 받기`,
  },
  {
    pattern: `${KOREAN_OBJECT} 보내 ?주(?:세요|시겠어요|시겠습니까|실 수 있나요)`,
    formatTask: (item: string) => `${item} 보내기`,
  },
].map((rule) => ({ ...rule, pattern: new RegExp(`^${rule.pattern}$`, 'i') }));

/** A pronoun, a condition or a second clause, whose meaning depends on the speaker. */
const CLAUSE_PATTERN =
  /\b(?:I|we|me|us|my|our|you|your|it|them|if|once|when|then|will)\b|,|저희|우리|귀사|당사|[면데만은는을를] |[하되않]고 |[해어아]서 /i;

/**
 * Rewrites the counterpart's promise or request as the user's task: "I will send you a quotation."
 * becomes "Receive a quotation". Returns null unless `sentence` is one simple clause.
 */
export function rewriteAsTask(sentence: string): string | null {
  const clause = sentence.replace(/[.!?]$/, '').trim();
  for (const { pattern, formatTask } of REWRITE_RULES) {
    const item = pattern.exec(clause)?.[1];
    if (item && !CLAUSE_PATTERN.test(item)) return formatTask(item);
  }
  return null;
}
