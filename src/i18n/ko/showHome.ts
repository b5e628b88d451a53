import type { showHome as english } from '../en/showHome';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const showHome: KoreanCatalogue<typeof english> = {
  search: '업체 찾기',
  menu: '전시회 메뉴',
  day: '{{dayNumber}}일차',
  startsIn_other: 'D-{{count}}',
  progress: {
    total_other: '/ {{count, number}}곳 방문 완료',
    nextTarget: '다음 방문 대상',
    startVisit: '방문 시작',
    complete: '방문 대상을 모두 만났어요',
    openReport: '보고서 보기',
  },
  noExhibitors: {
    title: '참가업체 목록을 추가해요',
    message: '전시회 팩이나 엑셀·CSV 목록을 가져오면 업체를 검색하고 방문 대상을 고를 수 있어요.',
  },
  noTargets: {
    title: '어느 업체를 만나 볼까요?',
    message: '방문할 업체에 별을 표시하면 여기에 부스 순서대로 보여 드려요.',
    action: '방문 대상 고르기',
  },
  links: {
    exhibitors: '참가업체',
    exhibitorCount: '{{count, number}}곳',
    visits: '방문 기록',
    visitCount_other: '{{count, number}}건',
    report: '출장 보고서',
    companyCount_other: '{{count, number}}개사',
  },
  laterTargets: '이어서 방문할 곳',
};
