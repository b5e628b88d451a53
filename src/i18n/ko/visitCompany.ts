import type { visitCompany as english } from '../en/visitCompany';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const visitCompany: KoreanCatalogue<typeof english> = {
  title: '업체 지정',
  search: { label: '업체명 또는 부스 번호', clear: '지우기' },
  useName: '‘{{name}}’ 이름으로 저장',
  useNameHint: '목록에 없는 업체일 때 선택하세요',
  current: '지금 지정된 업체',
  remove: '해제',
  removeLabel: '{{name}} 지정 해제',
  targets: '방문 대상',
  exhibitors: '참가업체',
  noMatches: '일치하는 참가업체가 없어요',
  empty: {
    title: '업체 이름을 적어 주세요',
    message: '알아볼 수 있을 정도면 충분해요. 나중에 바꿀 수 있어요.',
  },
};
