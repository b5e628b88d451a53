import { COMMON_CHECKPOINTS, COMMON_QUESTIONS } from '../commonItems';
import type { Template } from '../template';

export const PCBS_TEMPLATE: Template = {
  id: 'builtIn.pcbs',
  industry: 'pcbs',
  title: { en: 'PCBs', ko: 'PCB' },
  isBuiltIn: true,
  questions: [
    {
      id: 'pcbs.capability',
      text: {
        en: 'What layer count, trace width and hole size can you make in volume?',
        ko: '양산 기준으로 층수, 선폭, 홀 크기는 어디까지 되나요?',
        zh: '量产能做到多少层？最小线宽线距和孔径是多少？',
        ja: '量産で対応できる層数、最小線幅、最小穴径を教えてください。',
      },
      termKinds: [],
    },
    {
      id: 'pcbs.materials',
      text: {
        en: 'Which laminates, Tg and surface finishes do you offer?',
        ko: '원판, Tg, 표면 처리는 어떤 것이 가능한가요?',
        zh: '用什么板材？Tg是多少？有哪些表面处理？',
        ja: '対応できる基材、Tg、表面処理を教えてください。',
      },
      termKinds: [],
    },
    {
      id: 'pcbs.testing',
      text: {
        en: 'Which IPC class do you build to? Is every board electrically tested?',
        ko: 'IPC 몇 등급으로 생산하나요? 전기 검사는 전수로 하나요?',
        zh: '按IPC几级生产？每块板都做电测吗？',
        ja: 'IPCのどのクラスで製造していますか。電気検査は全数ですか。',
      },
      termKinds: [],
    },
    {
      id: 'pcbs.outsourcing',
      text: {
        en: 'Which steps are outsourced? For assembly, who buys the parts?',
        ko: '외주 공정이 있나요? 실장할 때 부품은 누가 구매하나요?',
        zh: '哪些工序是外发的？贴片可以包工包料吗？',
        ja: '外注している工程はありますか。実装部品はどちらが調達しますか。',
      },
      termKinds: [],
    },
    {
      id: 'pcbs.setupFee',
      text: {
        en: 'How much is the setup fee?',
        ko: '초기 비용은 얼마인가요?',
        zh: '工程费是多少？',
        ja: 'イニシャル費はいくらですか。',
      },
      termKinds: ['toolingCost'],
    },
    COMMON_QUESTIONS.priceAndMoq,
    COMMON_QUESTIONS.leadTime,
    COMMON_QUESTIONS.certificates,
    COMMON_QUESTIONS.paymentAndDelivery,
  ],
  checkpoints: [
    ...COMMON_CHECKPOINTS,
    {
      id: 'pcbs.capabilitySheet',
      label: { en: 'Capability sheet received', ko: '공정 능력표 받기' },
    },
    { id: 'pcbs.sampleBoard', label: { en: 'Sample board inspected', ko: '샘플 기판 살펴보기' } },
    {
      id: 'pcbs.crossSection',
      label: { en: 'Cross-section report requested', ko: '단면 분석 보고서 요청' },
    },
  ],
};
