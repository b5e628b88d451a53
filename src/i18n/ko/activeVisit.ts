import type { activeVisit as english } from '../en/activeVisit';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const activeVisit: KoreanCatalogue<typeof english> = {
  start: '방문 시작',
  quickVisit: '빠른 방문',
  quickVisitHint: '바로 시작해요. 업체명은 나중에 정해도 돼요.',
  status: { idle: '방문 중', recording: '녹음 중', interrupted: '녹음이 멈췄어요' },
  resume: {
    idle: '방문 이어 하기: {{name}}',
    recording: '녹음 중. 방문 이어 하기: {{name}}',
    interrupted: '녹음이 멈췄어요. 방문 이어 하기: {{name}}',
  },
  finishPrompt: {
    title: '진행 중인 방문을 마칠까요?',
    message: '{{currentName}} 방문이 아직 진행 중이에요. 기록을 저장하고 새 방문을 시작해요.',
    confirm: '마치고 새로 시작',
    cancel: '현재 방문 유지',
  },
};
