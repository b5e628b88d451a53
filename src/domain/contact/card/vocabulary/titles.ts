import { buildAlternation, buildWordAlternation } from './patterns';

export const LATIN_TITLE = buildWordAlternation(`
  manager mgr director president [se]?vp c[etofmisc]o gm chief officer (?:co-?)?founder owner
  chair(?:man|woman|person)? partner principal head lead leader supervisor executive engineer
  specialist representative rep consultant coordinator assistant associate analyst advis[eo]r
  architect designer developer scientist researcher technician technologist buyer merchandiser
  agent administrator planner professor secretary salesman saleswoman salesperson estimator
  strategist controller counsel expert proprietor treasurer accountant chemist intern
  geschäftsführer(?:in)? [a-zä-ü]*leiter(?:in)? [a-z]*ingenieur(?:in)? [a-z]+manager(?:in)?
  inhaber(?:in)? prokurist(?:in)? directeur directrice responsable responsabile direttore gerente
  ingénieur gérant directora`);

export const CJK_TITLE = buildAlternation(`
  董事长 董事長 董事 总裁 總裁 总经理 總經理 副总 副總 经理 經理 协理 協理 副理 襄理 总监 總監 主管 主任
  工程师 工程師 设计师 設計師 专员 專員 助理 顾问 顧問 业务员 業務員 销售员 外贸员 跟单员 代表 厂长 廠長
  部长 科长 处长 處長 课长 组长 組長 院长 所长 创始人 創辦人 合伙人 负责人 負責人 执行官 技术官 运营官
  執行長 研究员 专家 总工 秘书
  代表取締役 取締役 会長 社長 専務 常務 役員 部長 次長 課長 係長 室長 所長 店長 工場長 センター長
  グループ長 主査 主幹 主事 参事 技師 担当 代理 補佐 研究員 責任者 マネージャー? マネジャー リーダー
  エンジニア ディレクター チーフ コンサルタント スペシャリスト デザイナー アドバイザー
  대표이사 대표 회장 부회장 사장 부사장 전무 상무 이사 본부장 부장 차장 과장 대리 주임 계장 사원 팀장
  실장 소장 센터장 공장장 지사장 지점장 법인장 그룹장 파트장 원장 연구원 연구위원 수석 책임 선임 매니저
  프로 엔지니어 컨설턴트 디자이너 디렉터 리더 고문 담당 총괄`);

/** Business functions, which occur in departments and titles and never in a person's name. */
export const LATIN_FUNCTION = buildWordAlternation(`
  sales marketing export import overseas purchasing procurement sourcing business development
  research operations production quality support customer technical trade foreign international
  vertrieb einkauf`);

export const CJK_FUNCTION = buildAlternation(`
  销售 銷售 营销 行銷 市场 市場 外贸 外貿 业务 業務 海外 国际 國際 国際 国内 区域 區域 大区 华东 华南 华北
  技术 技術 研发 研發 产品 產品 项目 專案 采购 採購 生产 质量 品质 客户 商务 渠道 运营 高级 高級 资深 資深
  首席 执行 事业 工程 应用 出口 営業 開発 企画 製造 品質 管理 購買 調達 設計 事業 総務 推進 執行 統括
  영업 해외 국내 기술 개발 연구 기획 구매 생산 품질 관리 경영 사업 마케팅 홍보 전략 고객 설계 수출`);

export const LATIN_DEPARTMENT = buildWordAlternation(
  'department dept division div team section unit office branch center centre headquarters',
);
export const CJK_DEPARTMENT = buildAlternation(`
  部 部门 課 室 处 中心 本社 支社 支店 営業所 工場 グループ チーム センター 팀 본부 사업부 연구소 센터 지사 본사 공장`);

/** Words that qualify a title, and so mark where a name on the same line ends. */
export const LATIN_TITLE_MODIFIER = buildWordAlternation(`
  senior sr junior vice deputy general managing regional area national territory district country
  key accounts? project product program field applications? service process plant design brand
  channel commercial mechanical financial operating creative chain staff digital strategic
  information relations human resources north south east west pacific emea apac americas`);
