import type { exhibitors as english } from '../en/exhibitors';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const exhibitors: KoreanCatalogue<typeof english> = {
  title: '참가업체',
  add: '업체 추가',
  addManually: '직접 추가하기',
  edit: '업체 정보 수정',
  delete: '업체 삭제',
  search: {
    label: '참가업체 검색',
    placeholder: '업체명, 부스, 품목, 국가',
    clear: '검색어 지우기',
  },
  filters: { all: '전체', targets: '방문 대상', visited: '방문 완료', notVisited: '미방문' },
  halls: { all: '모든 홀', label: '{{code}}홀' },
  targetToggle: '방문 대상: {{name}}',
  showAll: '전체 업체 보기',
  empty: {
    all: {
      title: '아직 참가업체가 없어요',
      message: '참가업체 목록을 가져오면 검색하고 방문 대상을 고를 수 있어요.',
    },
    hall: { title: '이 홀에는 해당 업체가 없어요', message: '다른 홀이나 필터를 골라 보세요.' },
    targets: {
      title: '아직 방문 대상이 없어요',
      message: '방문하고 싶은 업체 옆의 별을 눌러 보세요.',
    },
    visited: { title: '아직 방문한 업체가 없어요', message: '부스 방문을 마치면 여기에 표시돼요.' },
    notVisited: {
      title: '모두 방문했어요',
      message: '이 전시회의 모든 업체에 방문 기록이 있어요.',
    },
  },
  noResults: {
    title: '‘{{query}}’\n검색 결과가 없어요',
    message: '업체명 일부나 부스 번호, 품목으로 찾아보세요.',
    otherMatches_other: '필터를 풀면 {{count, number}}곳을 볼 수 있어요.',
    add: '‘{{query}}’ 업체 추가',
    showAllMatches: '전체에서 찾기',
  },
  note: {
    title: '물어볼 내용',
    placeholder: '궁금한 점을 미리 적어 두면 방문 중에 보여 드려요.',
  },
  form: {
    fields: {
      name: '업체명',
      hallName: '전시홀',
      boothCode: '부스',
      categories: '품목',
      localName: '현지어 업체명',
      country: '국가',
      website: '웹사이트',
    },
    categoriesPlaceholder: '아래에서 고르거나 쉼표로 구분해 입력',
    moreFields: '현지어 업체명, 국가, 웹사이트',
    nameRequired: '업체명을 입력해 주세요.',
    duplicate: '이름, 전시홀, 부스가 같은 업체가 이미 목록에 있어요.',
  },
  deletion: {
    title: '‘{{name}}’ 업체를 삭제할까요?',
    emptyMessage: '방문 기록은 없어요. 업체 정보와 물어볼 내용이 이 휴대폰에서 삭제돼요.',
    withVisits: '방문 기록도 삭제',
    done: '업체를 삭제했어요',
  },
  detail: {
    title: '업체 정보',
    target: '방문 대상',
    manual: '직접 추가',
    booth: '부스',
    hall: '전시홀',
    country: '국가',
    categories: '품목',
    website: '웹사이트',
    notListed: '정보 없음',
    pastVisits: '지난 방문',
    rating: '5점 만점에 {{rating}}점',
    noVisits: '아직 방문 기록이 없어요',
    templateHint: '‘{{template}}’ 질문으로 방문을 시작해요.',
    missing: { title: '업체를 찾을 수 없어요', message: '이 휴대폰에서 삭제된 업체예요.' },
  },
};
