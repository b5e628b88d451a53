import type { VisitContent } from './seedVisit';

/** The second day of the example show. */
export const SCENARIO_TIME = '2027-03-17T14:20:00+08:00';

export const TARGET_BOOTH_CODES = [
  '1A01',
  '1A03',
  '1A05',
  '2A01',
  '2A09',
  '2B01',
  '2B09',
  '2C03',
  '2C10',
  '3A01',
  '3A06',
  '3A07',
];

export const UPCOMING_SHOW = {
  name: 'Tokyo Machine Parts Fair',
  city: 'Tokyo',
  startDate: '2027-06-23',
  endDate: '2027-06-25',
};

export const PAST_SHOW = {
  name: 'Shenzhen Electronics Week',
  city: 'Shenzhen',
  startDate: '2026-10-28',
  endDate: '2026-10-30',
};

export const COMPLETE_VISIT: VisitContent = {
  topics: ['productRange', 'price', 'leadTime', 'certificates', 'quotation'],
  photoKinds: ['booth', 'card', 'product'],
  completedCheckpointCount: 4,
  notes: {
    en: 'Quiet at full speed. The flange fits our current design.',
    ko: '최고 속도에서도 조용함. 플랜지가 현재 설계와 호환됨.',
  },
  rating: 4,
};

export const PARTIAL_VISIT: VisitContent = {
  topics: ['productRange', 'price'],
  photoKinds: ['booth', 'card'],
  completedCheckpointCount: 2,
  notes: { en: 'Ask about the brake option.', ko: '브레이크 옵션 문의할 것.' },
};

export const FIRST_DAY_VISITS: readonly (VisitContent & {
  boothCode: string;
  startTime: string;
})[] = [
  {
    boothCode: '2C03',
    startTime: '2027-03-16T10:05:00+08:00',
    topics: ['price', 'leadTime', 'quotation'],
    photoKinds: ['product'],
    completedCheckpointCount: 3,
    rating: 5,
  },
  {
    boothCode: '3A07',
    startTime: '2027-03-16T11:30:00+08:00',
    topics: ['certificates'],
    completedCheckpointCount: 1,
    rating: 3,
  },
  {
    boothCode: '1A03',
    startTime: '2027-03-16T15:10:00+08:00',
    notes: {
      en: 'The engineer was away. Took a catalogue.',
      ko: '기술 담당자 부재. 카탈로그만 받음.',
    },
  },
];

export const LONG_SHOW = {
  name: 'The 28th China International Industrial Automation, Robotics and Intelligent Manufacturing Exhibition',
  city: 'National Exhibition and Convention Center, Qingpu District, Shanghai',
  startDate: '2027-02-27',
  endDate: '2027-03-18',
};

export const LONG_EXHIBITOR = {
  name: 'Suzhou Industrial Park Yunsong Intelligent Precision Motion Control Equipment Import and Export Co., Ltd.',
  localName: '苏州工业园区云淞智能精密运动控制设备进出口股份有限公司',
  boothCode: '2B01-2B04, 2C11',
  categories: ['Servo motors', 'Planetary and harmonic reducers', 'Multi-axis motion controllers'],
  website: 'https://www.yunsong-intelligent-precision-motion-control.example/en/products/servo',
};
