import { COMMON_CHECKPOINTS, COMMON_QUESTIONS } from '../commonItems';
import type { Template } from '../template';

export const ROBOTS_TEMPLATE: Template = {
  id: 'builtIn.robots',
  industry: 'robots',
  title: { en: 'Robots', ko: '로봇' },
  isBuiltIn: true,
  questions: [
    {
      id: 'robots.payload',
      text: {
        en: 'What is the payload at full reach, including the gripper?',
        ko: '최대 리치에서 그리퍼를 포함한 가반 하중은 얼마인가요?',
        zh: '最大臂展时，含夹爪的负载是多少？',
        ja: '最大リーチでの可搬質量は、ハンド込みでどのくらいですか。',
      },
      termKinds: [],
    },
    {
      id: 'robots.repeatability',
      text: {
        en: 'What are the repeatability and cycle time at rated load?',
        ko: '정격 하중에서 반복 정밀도와 사이클 타임은 얼마인가요?',
        zh: '额定负载下的重复定位精度和节拍是多少？',
        ja: '定格負荷での繰り返し精度とサイクルタイムを教えてください。',
      },
      termKinds: [],
    },
    {
      id: 'robots.components',
      text: {
        en: 'Who makes the reducers, servos and controller?',
        ko: '감속기, 서보, 제어기는 어느 회사 제품인가요?',
        zh: '减速机、伺服和控制器分别是哪家的？',
        ja: '減速機、サーボ、コントローラはどのメーカー製ですか。',
      },
      termKinds: [],
    },
    {
      id: 'robots.integration',
      text: {
        en: 'Which fieldbuses do you support? Is there an SDK?',
        ko: '어떤 필드버스를 지원하나요? SDK도 있나요?',
        zh: '支持哪些现场总线？有SDK可以二次开发吗？',
        ja: 'どのフィールドバスに対応していますか。SDKはありますか。',
      },
      termKinds: [],
    },
    {
      id: 'robots.price',
      text: {
        en: 'What is the unit price, and what does it include?',
        ko: '대당 가격은 얼마이고, 무엇이 포함되나요?',
        zh: '单价是多少？包含哪些配置？',
        ja: '1台あたりの価格と、含まれるものを教えてください。',
      },
      termKinds: ['unitPrice'],
    },
    COMMON_QUESTIONS.leadTime,
    COMMON_QUESTIONS.certificates,
    COMMON_QUESTIONS.paymentAndDelivery,
    COMMON_QUESTIONS.warranty,
  ],
  checkpoints: [
    ...COMMON_CHECKPOINTS,
    { id: 'robots.demo', label: { en: 'Live demo seen', ko: '실제 시연 보기' } },
    { id: 'robots.loadDiagram', label: { en: 'Load diagram received', ko: '부하 선도 받기' } },
    { id: 'robots.reference', label: { en: 'Reference customer named', ko: '납품 실적 확인' } },
  ],
};
