import { COMMON_CHECKPOINTS, COMMON_QUESTIONS } from '../commonItems';
import type { Template } from '../template';

export const SEMICONDUCTORS_TEMPLATE: Template = {
  id: 'builtIn.semiconductors',
  industry: 'semiconductors',
  title: { en: 'Semiconductors', ko: '반도체' },
  isBuiltIn: true,
  questions: [
    {
      id: 'semiconductors.channel',
      text: {
        en: 'Are you the maker, an authorised distributor or a broker?',
        ko: '제조사인가요, 공식 대리점인가요, 독립 유통사인가요?',
        zh: '你们是原厂、授权代理还是贸易商？',
        ja: 'メーカー、正規代理店、独立系商社のどれにあたりますか。',
      },
      termKinds: [],
    },
    {
      id: 'semiconductors.compatibility',
      text: {
        en: 'Which parts is it pin and firmware compatible with?',
        ko: '어떤 부품과 핀, 펌웨어가 호환되나요?',
        zh: '引脚和固件可以兼容哪些型号？',
        ja: 'どの型番とピン互換、ファームウェア互換がありますか。',
      },
      termKinds: [],
    },
    {
      id: 'semiconductors.manufacturing',
      text: {
        en: 'Where is it fabricated and packaged? Which grade is it?',
        ko: '웨이퍼 생산과 패키징은 어디서 하나요? 등급은 무엇인가요?',
        zh: '晶圆制造和封装在哪里做？是消费级、工业级还是车规级？',
        ja: '前工程と後工程はどこで行っていますか。グレードも教えてください。',
      },
      termKinds: [],
    },
    {
      id: 'semiconductors.longevity',
      text: {
        en: 'Is it in volume production? How long will you supply it, and how early do you announce changes?',
        ko: '양산 중인가요? 공급 보장 기간과 변경 통지 시점은 어떻게 되나요?',
        zh: '已经量产了吗？保证供货几年？变更提前多久通知？',
        ja: '量産中ですか。供給保証期間と変更通知の時期を教えてください。',
      },
      termKinds: [],
    },
    COMMON_QUESTIONS.priceAndMoq,
    COMMON_QUESTIONS.leadTime,
    COMMON_QUESTIONS.samples,
    COMMON_QUESTIONS.certificates,
    COMMON_QUESTIONS.paymentAndDelivery,
  ],
  checkpoints: [
    ...COMMON_CHECKPOINTS,
    {
      id: 'semiconductors.authorisation',
      label: { en: 'Authorisation letter seen', ko: '대리점 증명서 확인' },
    },
    {
      id: 'semiconductors.evaluationBoard',
      label: { en: 'Evaluation board requested', ko: '평가 보드 요청' },
    },
    {
      id: 'semiconductors.reliability',
      label: { en: 'Reliability report requested', ko: '신뢰성 보고서 요청' },
    },
  ],
};
