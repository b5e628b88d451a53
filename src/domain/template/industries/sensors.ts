import { COMMON_CHECKPOINTS, COMMON_QUESTIONS } from '../commonItems';
import type { Template } from '../template';

export const SENSORS_TEMPLATE: Template = {
  id: 'builtIn.sensors',
  industry: 'sensors',
  title: { en: 'Sensors', ko: '센서' },
  isBuiltIn: true,
  questions: [
    {
      id: 'sensors.accuracy',
      text: {
        en: 'What are the range, accuracy and repeatability?',
        ko: '측정 범위, 정확도, 반복 정밀도는 얼마인가요?',
        zh: '量程、精度和重复性分别是多少？',
        ja: '測定範囲、精度、繰り返し精度を教えてください。',
      },
      termKinds: [],
    },
    {
      id: 'sensors.drift',
      text: {
        en: 'What are the temperature drift and response time?',
        ko: '온도 드리프트와 응답 시간은 얼마인가요?',
        zh: '温漂和响应时间是多少？',
        ja: '温度ドリフトと応答時間はどのくらいですか。',
      },
      termKinds: [],
    },
    {
      id: 'sensors.environment',
      text: {
        en: 'What are the output, operating temperature and IP rating?',
        ko: '출력 방식, 사용 온도, IP 등급은 어떻게 되나요?',
        zh: '输出方式、工作温度和防护等级是怎样的？',
        ja: '出力方式、使用温度範囲、保護等級を教えてください。',
      },
      termKinds: [],
    },
    {
      id: 'sensors.calibration',
      text: {
        en: 'Who makes the sensing element? Is every unit calibrated?',
        ko: '감지 소자는 어느 회사 제품인가요? 전수 교정을 하나요?',
        zh: '敏感元件是哪家的？出厂前每个都校准吗？',
        ja: 'センサ素子はどのメーカー製ですか。全数校正していますか。',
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
    { id: 'sensors.demo', label: { en: 'Demo on our part seen', ko: '우리 부품으로 시연 보기' } },
    { id: 'sensors.datasheet', label: { en: 'Datasheet received', ko: '데이터시트 받기' } },
    { id: 'sensors.loanUnit', label: { en: 'Loan unit requested', ko: '데모 제품 대여 요청' } },
  ],
};
