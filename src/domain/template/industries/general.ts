import { COMMON_CHECKPOINTS, COMMON_QUESTIONS } from '../commonItems';
import type { Template } from '../template';

export const GENERAL_TEMPLATE: Template = {
  id: 'builtIn.general',
  industry: 'general',
  title: { en: 'General', ko: '일반' },
  isBuiltIn: true,
  questions: [
    COMMON_QUESTIONS.products,
    COMMON_QUESTIONS.factory,
    COMMON_QUESTIONS.priceAndMoq,
    COMMON_QUESTIONS.leadTime,
    COMMON_QUESTIONS.samples,
    {
      id: 'general.customisation',
      text: {
        en: 'Can you customise? What does tooling cost?',
        ko: '맞춤 제작이 되나요? 금형비는 얼마인가요?',
        zh: '可以定制吗？模具费多少？',
        ja: 'カスタム対応は可能ですか。金型費はいくらですか。',
      },
      termKinds: ['toolingCost'],
    },
    COMMON_QUESTIONS.certificates,
    COMMON_QUESTIONS.paymentAndDelivery,
    COMMON_QUESTIONS.warranty,
  ],
  checkpoints: [
    ...COMMON_CHECKPOINTS,
    { id: 'general.catalogue', label: { en: 'Catalogue received', ko: '카탈로그 받기' } },
    { id: 'general.nextStep', label: { en: 'Next step agreed', ko: '후속 조치 정하기' } },
  ],
};
