import { COMMON_CHECKPOINTS, COMMON_QUESTIONS } from '../commonItems';
import type { Template } from '../template';

export const MOULDING_TEMPLATE: Template = {
  id: 'builtIn.moulding',
  industry: 'moulding',
  title: { en: 'Moulding', ko: '금형·사출' },
  isBuiltIn: true,
  questions: [
    {
      id: 'moulding.toolLife',
      text: {
        en: 'Which steel do you use? How many shots do you guarantee?',
        ko: '금형 강재는 무엇인가요? 보증 타수는 얼마인가요?',
        zh: '模具用什么钢材？保证多少模次？',
        ja: '金型の鋼材は何ですか。保証ショット数も教えてください。',
      },
      termKinds: [],
    },
    {
      id: 'moulding.presses',
      text: {
        en: 'What press sizes do you run? Do you have your own toolroom?',
        ko: '사출기는 몇 톤급인가요? 금형도 직접 만드나요?',
        zh: '注塑机有哪些吨位？有自己的模具车间吗？',
        ja: '成形機は何トンクラスですか。金型は内製ですか。',
      },
      termKinds: [],
    },
    {
      id: 'moulding.cavities',
      text: {
        en: 'How many cavities, and which runner, do you recommend?',
        ko: '추천하시는 캐비티 수와 러너 방식은 무엇인가요?',
        zh: '建议一出几？用热流道还是冷流道？',
        ja: '推奨する取り数とランナー方式を教えてください。',
      },
      termKinds: [],
    },
    {
      id: 'moulding.toolingCost',
      text: {
        en: 'What does the mould cost? Who pays for revisions?',
        ko: '금형비는 얼마인가요? 수정 비용은 누가 부담하나요?',
        zh: '模具费多少？改模费用由谁承担？',
        ja: '金型費はいくらですか。修正費はどちらの負担ですか。',
      },
      termKinds: ['toolingCost'],
    },
    {
      id: 'moulding.firstTrial',
      text: {
        en: 'How many days to the T1 trial, and then to production?',
        ko: 'T1 시사출과 양산까지 각각 며칠 걸리나요?',
        zh: 'T1试模要多少天？量产交期是多久？',
        ja: 'T1トライまでの日数と量産の納期を教えてください。',
      },
      termKinds: ['leadTime'],
    },
    {
      id: 'moulding.ownership',
      text: {
        en: 'Who owns the mould? Can we move it elsewhere?',
        ko: '금형 소유권은 누구에게 있나요? 이관도 가능한가요?',
        zh: '模具归谁所有？可以移模吗？',
        ja: '金型の所有権はどちらにありますか。移管は可能ですか。',
      },
      termKinds: [],
    },
    COMMON_QUESTIONS.priceAndMoq,
    COMMON_QUESTIONS.paymentAndDelivery,
    COMMON_QUESTIONS.certificates,
  ],
  checkpoints: [
    ...COMMON_CHECKPOINTS,
    { id: 'moulding.surface', label: { en: 'Sample surface inspected', ko: '샘플 외관 살펴보기' } },
    {
      id: 'moulding.designReview',
      label: { en: 'DFM review offered', ko: 'DFM 검토 가능 여부 확인' },
    },
    {
      id: 'moulding.ownershipStated',
      label: { en: 'Mould ownership stated', ko: '금형 소유권 확인' },
    },
  ],
};
