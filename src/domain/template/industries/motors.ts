import { COMMON_CHECKPOINTS, COMMON_QUESTIONS } from '../commonItems';
import type { Template } from '../template';

export const MOTORS_TEMPLATE: Template = {
  id: 'builtIn.motors',
  industry: 'motors',
  title: { en: 'Motors', ko: '모터' },
  isBuiltIn: true,
  questions: [
    COMMON_QUESTIONS.products,
    {
      id: 'motors.torque',
      text: {
        en: 'What are the rated and peak torque, speed and voltage?',
        ko: '정격·최대 토크, 회전 속도, 전압은 얼마인가요?',
        zh: '额定扭矩、峰值扭矩、转速和电压是多少？',
        ja: '定格トルク、最大トルク、回転速度、電圧を教えてください。',
      },
      termKinds: [],
    },
    {
      id: 'motors.encoder',
      text: {
        en: 'Which encoder and drive protocol does it use? Is STO included?',
        ko: '엔코더와 드라이브 통신 방식은 무엇인가요? STO도 지원하나요?',
        zh: '用什么编码器和通讯协议？驱动器带STO吗？',
        ja: 'エンコーダと通信方式は何ですか。STOには対応していますか。',
      },
      termKinds: [],
    },
    {
      id: 'motors.temperature',
      text: {
        en: 'What are the temperature rise in continuous duty and the IP rating?',
        ko: '연속 운전 시 온도 상승과 IP 등급은 어떻게 되나요?',
        zh: '连续运行时温升多少？防护等级是多少？',
        ja: '連続運転時の温度上昇と保護等級を教えてください。',
      },
      termKinds: [],
    },
    {
      id: 'motors.flange',
      text: {
        en: 'Which brands is the flange interchangeable with?',
        ko: '플랜지는 어느 브랜드와 호환되나요?',
        zh: '法兰尺寸可以和哪些品牌互换？',
        ja: 'フランジはどのメーカーと取付互換がありますか。',
      },
      termKinds: [],
    },
    COMMON_QUESTIONS.priceAndMoq,
    COMMON_QUESTIONS.leadTime,
    COMMON_QUESTIONS.certificates,
    COMMON_QUESTIONS.warranty,
  ],
  checkpoints: [
    ...COMMON_CHECKPOINTS,
    {
      id: 'motors.torqueCurve',
      label: { en: 'Torque curve and drawing received', ko: '토크 곡선과 도면 받기' },
    },
    { id: 'motors.nameplate', label: { en: 'Nameplate photographed', ko: '명판 사진 찍기' } },
  ],
};
