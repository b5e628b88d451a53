import { buildAlternation, buildWordAlternation } from './patterns';

export const LATIN_LEGAL_FORM = buildWordAlternation(String.raw`
  co[.,_]*[l1i]td (?:pte|pty|pvt)\.?_ltd ltda? limited inc incorporated corp corporation company
  l\.?l\.?c llp plc gmbh(?:_&_co\.?_kg)? s\.?r\.?l s\.p\.a s\.a\.s s\.?a\.?r\.?l s\.a s\.l b\.v n\.v
  k\.k a/s a\.ş sdn\.?_bhd sp\._z_o\.o s\.r\.o jsc de_c\.v`);
/** Case-sensitive, because these are also ordinary words and abbreviations of states. */
export const SHORT_LEGAL_FORM = buildWordAlternation(
  String.raw`AG KG SE SA SAS SpA SL BV NV AB AS ApS Oy KK Kft Co CO(?=\.)`,
);
export const CJK_LEGAL_FORM = buildAlternation(String.raw`
  (?:股份)?有限(?:责任|責任)?公司 株式会社 株式會社 有限会社 合同会社 合資会社 \([株有주유]\) 주식회사 유한회사`);

/** Words that describe a line of business rather than identify a company. */
export const LATIN_INDUSTRY = buildWordAlternation(`
  technology technologies tech industry industries industrial systems? solutions group holdings?
  electronics? electric electrical machinery machines? equipment automation robotics precision
  manufacturing engineering trading enterprises? international global instruments? controls?
  components materials plastics? metals? tools tooling motors? motion drives sensors? optics
  lighting energy chemicals? medical packaging logistics textiles? foods? labs? laboratories
  works factory studio partners associates consulting services products supply software dynamics
  hydraulics? pneumatics? bearings? valves? pumps? hardware mou?lds? intelligent science
  semiconductors? devices networks import export`);
export const CJK_INDUSTRY = buildAlternation(`
  科技 电子 電子 电气 電氣 电器 电机 機電 机电 机械 機械 设备 設備 自动化 自動化 机器人 智能 精密 实业 實業
  工业 工業 贸易 貿易 进出口 集团 集團 公司 五金 模具 塑胶 光电 材料 仪器 制品 制造 传动 企业 企業 厂 廠
  轴承 包装 照明 纺织 化工 液压 阀门 能源 数控 바이오 소재 금속 중공업 반도체 인터내셔널 테크닉스
  製作所 電機 電気 精機 精工 産業 商事 商会 物産 技研 工機 化学 鉄工所 テック テクノロジー システムズ?
  테크 테크놀로지 전자 전기 기계 정밀 산업 공업 상사 무역 물산 화학 시스템즈? 솔루션 엔지니어링
  로보틱스 오토메이션 코리아 그룹 자동화`);

/** Places that lead company names and end addresses. */
export const LATIN_PLACE = buildWordAlternation(`
  china korea japan taiwan germany usa america europe asia canada australia italy singapore
  united_(?:states|kingdom) hong_kong new_york shanghai beijing shenzhen guangzhou dongguan suzhou
  hangzhou ningbo wuxi foshan xiamen qingdao tianjin chongqing chengdu wuhan nanjing wenzhou
  changzhou kunshan zhuhai zhongshan guangdong zhejiang jiangsu shandong fujian taipei tokyo osaka
  nagoya seoul busan incheon`);
export const CJK_PLACE = `${buildAlternation(`
  中国 上海 北京 深圳 广州 东莞 苏州 杭州 宁波 无锡 佛山 厦门 青岛 天津 重庆 成都 武汉 南京 温州 常州 昆山
  珠海 中山 广东 浙江 江苏 山东 福建 台灣`)}[市省]?`;

export const LATIN_ADDRESS_WORD = buildWordAlternation(`
  road rd street st avenue ave boulevard blvd drive lane way parkway pkwy highway suite floor
  building bldg room tower plaza park zone estate district town city province county
  [a-zä-ü]*stra(?:ss|ß)e [a-zä-ü]*str`);

export const LATIN_SLOGAN_WORD = buildWordAlternation(`
  the your our we you for in to with that since of and is by at on beyond better best future
  trusted leading innovative innovation excellence reliable professional smart advanced certified
  made built making driving powering scan follow visit contact thank welcome first world tomorrow`);
export const CJK_SLOGAN_WORD = buildAlternation(`
  专业 專業 专注 诚信 誠信 创新 創新 领先 共赢 至上 第一 未来 未來 主营 扫码 扫一扫 关注 二维码 欢迎 服务
  高新 认证 供应商 致力 を 的 미래 최고 신뢰 혁신 선도 함께 위한 만드는 여는 전문_ 인증 감사 니다`);
