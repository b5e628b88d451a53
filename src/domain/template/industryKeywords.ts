import type { Industry } from './template';

/** Names of one product in English, Korean, Chinese and Japanese. The first identifies the group. */
type SynonymGroup = readonly [string, ...string[]];

/** Substrings that identify an industry, in the form that `normalizeWords` returns. */
export const INDUSTRY_KEYWORDS: Readonly<Record<Industry, readonly SynonymGroup[]>> = {
  robots: [
    [
      'robot',
      '로봇',
      '로보틱스',
      '机器人',
      '機器人',
      '机械臂',
      '机械手',
      'ロボット',
      'ロボティクス',
    ],
    ['cobot', '코봇'],
    ['gripper', '그리퍼', '夹爪', '夾爪', 'グリッパ'],
  ],
  motors: [
    ['motor', '모터', '전동기', '电机', '电动机', '马达', '馬達', 'モータ', '電動機'],
    ['servo', '서보', '伺服', 'サーボ'],
    ['drives', '드라이브', '驱动器', '驅動器'],
    ['actuator', '액추에이터', '액츄에이터', '执行器', '致動器', 'アクチュエータ'],
  ],
  connectors: [
    ['connector', '커넥터', '连接器', '連接器', '接插件', 'コネクタ'],
    ['harness', '하네스', '线束', '線束', 'ハーネス'],
    ['terminal block', '단자', '端子'],
  ],
  pcbs: [
    [
      'pcb',
      'printed circuit board',
      'printed circuit',
      'circuit board',
      '기판',
      '회로기판',
      '인쇄회로기판',
      '电路板',
      '電路板',
      '线路板',
      '基板',
      'プリント配線',
    ],
  ],
  sensors: [
    ['sensor', 'sensing', '센서', '传感', '感測器', 'センサ'],
    ['encoder', '엔코더', '인코더', '编码器', '編碼器', 'エンコーダ'],
    ['lidar', '라이다', '激光雷达'],
  ],
  batteries: [
    [
      'battery',
      'batteries',
      '배터리',
      '전지',
      '이차전지',
      '电池',
      '锂电',
      '电芯',
      '電池',
      'バッテリ',
    ],
    ['energy storage', '에너지 저장', '에너지저장', '储能', '儲能'],
  ],
  machining: [
    [
      'machining',
      'machined',
      '절삭',
      '가공',
      '기계가공',
      '정밀가공',
      '机加工',
      '机械加工',
      '精密加工',
      '切削',
      '機械加工',
    ],
    ['cnc', '数控', '數控'],
    ['milling', '밀링', '铣削', 'フライス'],
  ],
  moulding: [
    ['mould', 'mold', '금형', '사출', '模具', '注塑', '金型', '射出'],
    ['die casting', '다이캐스팅', '压铸', '壓鑄', 'ダイカスト'],
  ],
  semiconductors: [
    ['semiconductor', '반도체', '半导体', '半導體', '半導体', '芯片'],
    ['integrated circuit', '집적회로', '集成电路', '積體電路', '集積回路'],
    ['microcontroller', 'mcu', '마이크로컨트롤러', '单片机', 'マイコン'],
    ['mosfet'],
    ['igbt'],
  ],
  general: [],
};

/** Words that contain a keyword but name something unrelated. */
export const EXCLUDED_WORDS: readonly string[] = [
  'motorcycle',
  'motorbike',
  'motorola',
  'reservoir',
  'moldova',
  'solidar',
  '모터사이클',
  '식품 가공',
  '가공식품',
  '문서보안',
  '发电机',
  '充电机',
  'モーターサイクル',
];
