import { COMMON_CHECKPOINTS, COMMON_QUESTIONS } from '../commonItems';
import type { Template } from '../template';

export const CONNECTORS_TEMPLATE: Template = {
  id: 'builtIn.connectors',
  industry: 'connectors',
  title: { en: 'Connectors', ko: '커넥터' },
  isBuiltIn: true,
  questions: [
    {
      id: 'connectors.current',
      text: {
        en: 'What are the pitch and the current per contact when hot?',
        ko: '피치와 고온에서의 핀당 허용 전류는 얼마인가요?',
        zh: '间距是多少？高温下每个端子能过多大电流？',
        ja: 'ピッチと、高温時の1極あたりの許容電流を教えてください。',
      },
      termKinds: [],
    },
    {
      id: 'connectors.plating',
      text: {
        en: 'What are the contact alloy, plating thickness and mating cycles?',
        ko: '단자 재질, 도금 두께, 삽발 횟수는 어떻게 되나요?',
        zh: '端子是什么材质？镀层多厚？插拔次数是多少？',
        ja: '端子の材質、めっき厚、挿抜回数を教えてください。',
      },
      termKinds: [],
    },
    {
      id: 'connectors.compatibility',
      text: {
        en: 'Which brands does it mate with? Can we use the same crimp tools?',
        ko: '어느 브랜드와 호환되나요? 압착 공구도 그대로 쓸 수 있나요?',
        zh: '可以和哪些品牌对插？压接工具能通用吗？',
        ja: 'どのメーカーの製品と嵌合できますか。圧着工具は共用できますか。',
      },
      termKinds: [],
    },
    {
      id: 'connectors.inHouse',
      text: {
        en: 'Do you do stamping and plating in-house?',
        ko: '프레스와 도금을 직접 하시나요?',
        zh: '冲压和电镀是你们自己做的吗？',
        ja: 'プレスとめっきは社内で行っていますか。',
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
    { id: 'connectors.mating', label: { en: 'Mating tried', ko: '직접 체결해 보기' } },
    { id: 'connectors.ulFile', label: { en: 'UL file number noted', ko: 'UL 파일 번호 확인' } },
    { id: 'connectors.testReport', label: { en: 'Test report requested', ko: '시험 성적서 요청' } },
  ],
};
