/** Fictional, model-labelled layouts in the syntax of layOutCard. An omitted field is empty. */
export const KOREAN_CARDS = [
  {
    description: 'single-letter labels and a registration number',
    layout: `
      [32] ㈜대한모션
      [44 50,180] 김 민 수
      [20 260,200] 해외영업팀 / 과장
      [20 50,330] 경기도 안산시 단원구 산단로 123, 3F
      T. 031-492-1234 F. 031-492-1235
      M. 010-2345-6789
      E.mskim@dhmotion.co.kr
      사업자등록번호 134-81-56789`,
    expected: {
      name: '김민수',
      title: '과장',
      company: '(주)대한모션',
      phones: ['010-2345-6789', '031-492-1234'],
      emails: ['mskim@dhmotion.co.kr'],
    },
  },
  {
    description: 'a letter-spaced title and name',
    layout: `
      고객과 함께 미래를 여는 기업
      [34] 한빛정밀
      [36] 대 표 이 사 박 정 훈
      전화 055)282-1234 팩스 055)282-1235
      H.P 010.9876.5432
      hanbit77@naver.com`,
    expected: {
      name: '박정훈',
      title: '대표이사',
      company: '한빛정밀',
      phones: ['010.9876.5432', '055)282-1234'],
      emails: ['hanbit77@naver.com'],
    },
  },
  {
    description: 'two columns in two scripts',
    layout: `
      [28 560,40] SJ테크 주식회사
      SJ TECH Co., Ltd.
      [44 50,200] 남궁은실
      Eunsil Namgung
      책임연구원 | Principal Researcher
      [20 560,200] Mobile
      [20 680,200] +82 10 4455 6677
      [20 560,234] Fax
      [20 680,234] +82 2 864 1200
      [20 560,268] www.sjtech.kr`,
    expected: {
      name: 'Eunsil Namgung',
      localName: '남궁은실',
      title: 'Principal Researcher',
      company: 'SJ TECH Co., Ltd.',
      localCompany: 'SJ테크 주식회사',
      phones: ['+82 10 4455 6677'],
      website: 'www.sjtech.kr',
    },
  },
  {
    description: 'a logo that resembles a name',
    layout: `
      [60] 한결
      [24] 주식회사 한결시스템
      [30 50,260] R&D센터 수석연구원 이서연
      010-3321-8890`,
    expected: {
      name: '이서연',
      title: 'R&D센터 수석연구원',
      company: '주식회사 한결시스템',
      phones: ['010-3321-8890'],
    },
  },
  {
    description: 'a company without a legal form above its translation',
    layout: `
      [34] 누리온
      NURION Co., Ltd.
      [42 50,200] 정 하 늘 Ha-neul Jung
      해외영업부 대리
      Overseas Sales Dept. / Assistant Manager
      [20 50,400] Tel) 070-4123-5678 Fax) 0505-123-5678
      대표번호 1588-1234`,
    expected: {
      name: 'Ha-neul Jung',
      localName: '정하늘',
      title: 'Assistant Manager',
      company: 'NURION Co., Ltd.',
      localCompany: '누리온',
      phones: ['070-4123-5678', '1588-1234'],
    },
  },
  {
    description: 'one box for each syllable',
    layout: `
      [30] 세진 이엔지(주)
      [20 50,215] 상무이사
      [44 170,200] 오
      [44 250,200] 승
      [44 330,200] 환
      [20 50,400] M
      [20 90,400] 010 7788 1020
      [20 300,400] F
      [20 340,400] 032 812 3301`,
    expected: {
      name: '오승환',
      title: '상무이사',
      company: '세진 이엔지(주)',
      phones: ['010 7788 1020'],
    },
  },
];
