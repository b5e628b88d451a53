import { COMMON_CHECKPOINTS, COMMON_QUESTIONS } from '../commonItems';
import type { Template } from '../template';

export const BATTERIES_TEMPLATE: Template = {
  id: 'builtIn.batteries',
  industry: 'batteries',
  title: { en: 'Batteries', ko: '배터리' },
  isBuiltIn: true,
  questions: [
    {
      id: 'batteries.cells',
      text: {
        en: 'Who makes the cells? Which chemistry and grade are they?',
        ko: '셀 제조사는 어디인가요? 양극재 종류와 등급은 무엇인가요?',
        zh: '电芯是哪家的？是什么材料体系和等级？',
        ja: 'セルのメーカー、材料系、グレードを教えてください。',
      },
      termKinds: [],
    },
    {
      id: 'batteries.cycleLife',
      text: {
        en: 'What is the cycle life, and under which test conditions?',
        ko: '사이클 수명은 얼마이고, 시험 조건은 무엇인가요?',
        zh: '循环寿命是多少次？测试条件是什么？',
        ja: 'サイクル寿命と、その試験条件を教えてください。',
      },
      termKinds: [],
    },
    {
      id: 'batteries.protection',
      text: {
        en: 'What is the continuous current? What does the BMS protect against?',
        ko: '연속 방전 전류는 얼마인가요? BMS에는 어떤 보호 기능이 있나요?',
        zh: '持续放电电流多大？BMS有哪些保护功能？',
        ja: '連続放電電流はどのくらいですか。BMSにはどんな保護機能がありますか。',
      },
      termKinds: [],
    },
    {
      id: 'batteries.certificates',
      text: {
        en: 'Which certificates cover the cell, and which cover the pack?',
        ko: '셀과 팩은 각각 어떤 인증이 있나요?',
        zh: '电芯和电池包分别有哪些认证？',
        ja: 'セルとパックは、それぞれどの認証を取得していますか。',
      },
      termKinds: ['certification'],
    },
    {
      id: 'batteries.shipping',
      text: {
        en: 'Can you ship dangerous goods abroad? On which trade terms?',
        ko: '위험물 해외 운송이 가능한가요? 인도 조건은 무엇인가요?',
        zh: '可以安排危险品出口运输吗？按什么贸易条款？',
        ja: '危険物の海外輸送は可能ですか。貿易条件も教えてください。',
      },
      termKinds: ['incoterm'],
    },
    COMMON_QUESTIONS.priceAndMoq,
    COMMON_QUESTIONS.leadTime,
    COMMON_QUESTIONS.samples,
    COMMON_QUESTIONS.warranty,
  ],
  checkpoints: [
    ...COMMON_CHECKPOINTS,
    {
      id: 'batteries.transportTest',
      label: { en: 'UN38.3 summary received', ko: 'UN38.3 시험 요약서 받기' },
    },
    {
      id: 'batteries.approval',
      label: { en: 'Approval for our market checked', ko: 'KC 등 판매국 인증 확인' },
    },
    {
      id: 'batteries.traceability',
      label: { en: 'Cell traceability checked', ko: '셀 이력 추적 확인' },
    },
  ],
};
