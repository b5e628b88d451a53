import { COMMON_QUESTIONS } from '../../src/domain/template/commonItems';
import type { Question } from '../../src/domain/template/template';
import { ANSWER_TOPICS, type AnswerTopic } from '../fakes/supplierAnswers';

/** The question that each supplier answer responds to; null is a free recording. */
export const ANSWER_QUESTIONS: Readonly<Record<AnswerTopic, Question | null>> = {
  productRange: COMMON_QUESTIONS.products,
  price: COMMON_QUESTIONS.priceAndMoq,
  leadTime: COMMON_QUESTIONS.leadTime,
  certificates: COMMON_QUESTIONS.certificates,
  quotation: null,
};

export function findAnswerTopic(question: Question | null): AnswerTopic | undefined {
  return ANSWER_TOPICS.find((topic) => ANSWER_QUESTIONS[topic]?.id === question?.id);
}
