import { getBuiltInTemplate } from '../template/builtInTemplates';
import { calculateVisitProgress } from './visitProgress';

const template = getBuiltInTemplate('motors');

test('counts only the checkpoints of the current template', () => {
  const completedCheckpointIds = [template.checkpoints[0].id, 'otherTemplate.checkpoint'];

  expect(calculateVisitProgress({ template, completedCheckpointIds }, [], [])).toEqual({
    doneCount: 1,
    totalCount: 4,
    fraction: 0.25,
  });
});

test('without a template, counts each answered question once', () => {
  const questions = template.questions.slice(0, 2);
  const clips = [{ question: questions[0] }, { question: questions[0] }, { question: null }];
  const visit = { template: null, completedCheckpointIds: [] };

  expect(calculateVisitProgress(visit, questions, clips).fraction).toBe(0.5);
});

test('is 0 with no checkpoint and no question', () => {
  const visit = { template: null, completedCheckpointIds: [] };

  expect(calculateVisitProgress(visit, [], []).fraction).toBe(0);
});

test('counts answered questions when the template has no checkpoint', () => {
  const questions = template.questions.slice(0, 4);
  const visit = { template: { ...template, checkpoints: [] }, completedCheckpointIds: [] };

  expect(calculateVisitProgress(visit, questions, [{ question: questions[0] }]).fraction).toBe(
    0.25,
  );
});
