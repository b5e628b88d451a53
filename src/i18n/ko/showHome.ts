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
  visitedCount_other: '지금까지 {{count, number}}곳을 방문했어요',
  noExhibitors: {
    title: '참가업체 목록을 추가해 주세요',
    message: '전시회 팩이나 엑셀·CSV 목록을 가져오면 업체를 검색하고 방문 대상을 고를 수 있어요.',
  },
  noTargets: {
    title: '어느 업체를 만나 볼까요?',
    message: '방문할 업체에 별을 표시하면 여기에 방문 순서대로 보여 드려요.',
    action: '방문 대상 고르기',
  },
  links: {
    exhibitors: '참가업체',
    exhibitorCount: '{{count, number}}곳',
    floorPlan: '배치도',
    planCount_other: '{{count, number}}개 홀',
    noPlan: '이미지 추가',
    visits: '방문 기록',
    visitCount_other: '{{count, number}}건',
    interpreter: '통역',
    phrases: '저장한 문장',
    phraseCount: '{{count, number}}개',
    noPhrases: '문장 추가',
    report: '출장 보고서',
    companyCount_other: '{{count, number}}개사',
  },
  planWarnings: {
    title: '배치도를 확인해 주세요',
    outsidePlan_other:
      '{{hallName}}: 배치도를 벗어난 부스 위치 {{count, number}}개를 제외했어요. 배치도에서 직접 지정할 수 있어요.',
    missingPlan:
      '{{hallName}}: 부스 위치는 있지만 배치도 이미지가 없어요. 배치도 화면에서 추가해 주세요.',
    manualPlanKept:
      '{{hallName}}: 직접 추가한 배치도를 유지했어요. 팩의 배치도와 위치를 쓰려면 지금 배치도를 삭제하고 다시 가져와 주세요.',
    more_other: '그 외 {{count, number}}개 홀이 더 있어요.',
  },
  preparation: '출장 준비',
  laterTargets: '이어서 방문할 곳',
};
