import type { Clip } from '../clip/clip';
import type { Question, Template } from '../template/template';

/** Returns the template's questions, then those that were answered under an earlier template. */
export function listVisitQuestions(
  template: Template | null,
  clips: readonly Pick<Clip, 'question'>[],
): Question[] {
  const questionsById = new Map(template?.questions.map((question) => [question.id, question]));
  for (const { question } of clips) {
    if (question && !questionsById.has(question.id)) questionsById.set(question.id, question);
  }
  return [...questionsById.values()];
}
