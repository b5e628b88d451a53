import { COMMON_CHECKPOINTS, COMMON_QUESTIONS } from '../commonItems';
import type { Template } from '../template';

export const MACHINING_TEMPLATE: Template = {
  id: 'builtIn.machining',
  industry: 'machining',
  title: { en: 'Machining', ko: '절삭 가공' },
  isBuiltIn: true,
  questions: [
    {
      id: 'machining.tolerance',
      text: {
        en: 'What tolerance do you hold routinely, and in which materials?',
        ko: '통상 가공 공차는 얼마이고, 어떤 소재를 다루나요?',
        zh: '常规能做到多少公差？主要加工哪些材料？',
        ja: '通常の加工公差と、対応できる材質を教えてください。',
      },
      termKinds: [],
    },
    {
      id: 'machining.machines',
      text: {
        en: 'Which machines do you have? What is the largest part size?',
        ko: '어떤 설비가 있나요? 최대 가공 크기는 얼마인가요?',
        zh: '有哪些加工设备？最大加工尺寸是多少？',
        ja: 'どんな設備をお持ちですか。最大加工サイズも教えてください。',
      },
      termKinds: [],
    },
    {
      id: 'machining.inspection',
      text: {
        en: 'Do you have a CMM? Do you supply first-article and material reports?',
        ko: '3차원 측정기가 있나요? 초도품 검사서와 소재 성적서도 주시나요?',
        zh: '有三坐标吗？能提供首件报告和材质证明吗？',
        ja: '三次元測定機はありますか。初品検査成績書とミルシートは出せますか。',
      },
      termKinds: [],
    },
    {
      id: 'machining.finishing',
      text: {
        en: 'Do you do heat treatment and finishing in-house?',
        ko: '열처리와 표면 처리를 직접 하시나요?',
        zh: '热处理和表面处理是你们自己做的吗？',
        ja: '熱処理と表面処理は社内で行っていますか。',
      },
      termKinds: [],
    },
    {
      id: 'machining.confidentiality',
      text: {
        en: 'Can you sign an NDA before we send drawings?',
        ko: '도면을 보내기 전에 비밀유지계약을 맺을 수 있나요?',
        zh: '发图纸之前可以签保密协议吗？',
        ja: '図面をお送りする前に秘密保持契約を結べますか。',
      },
      termKinds: [],
    },
    COMMON_QUESTIONS.priceAndMoq,
    COMMON_QUESTIONS.leadTime,
    COMMON_QUESTIONS.certificates,
    COMMON_QUESTIONS.paymentAndDelivery,
  ],
  checkpoints: [
    ...COMMON_CHECKPOINTS,
    { id: 'machining.similarPart', label: { en: 'Similar part seen', ko: '유사 가공품 살펴보기' } },
    {
      id: 'machining.equipmentList',
      label: { en: 'Equipment list received', ko: '설비 목록 받기' },
    },
    {
      id: 'machining.inspectionReport',
      label: { en: 'Sample inspection report seen', ko: '검사 성적서 예시 확인' },
    },
  ],
};
