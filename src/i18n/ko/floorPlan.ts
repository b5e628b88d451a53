import type { floorPlan as english } from '../en/floorPlan';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const floorPlan: KoreanCatalogue<typeof english> = {
  title: '배치도',
  markOnPlan: '배치도에 위치 표시',
  showOnPlan: '배치도에서 보기',
  search: '업체 찾기',
  closeSearch: '검색 닫기',
  fit: '홀 전체 보기',
  addPlan: '배치도 추가',
  changePlan: '배치도 바꾸기 또는 삭제',
  unreadablePlan: '{{hall}} 배치도를 열 수 없어요. 위쪽 메뉴에서 다른 이미지로 바꿔 주세요.',
  remaining: '({{targetCount, number}}곳 남음)',
  booth: {
    title: '{{code}} 부스',
    details: '업체 정보',
    backToList: '목록으로 돌아가기',
    exhibitorCount_other: '업체 {{count, number}}곳',
  },
  order: {
    title: '방문 순서',
    stop: '{{orderNumber}}번째',
    byDistance: '길 안내가 아닌 추천 순서예요',
    byBoothCode: '부스 번호 순서예요',
    expand: '전체 {{targetCount, number}}곳',
    collapse: '접기',
    empty: '이 홀에는 남은 방문 대상이 없어요. 별을 눌러 추가해 보세요.',
  },
  position: {
    set: '위치 지정',
    move: '위치 옮기기',
    save: '위치 저장',
    draft: '새 위치',
    instruction: '배치도를 확대하고 부스를 눌러 주세요.',
    adjustment: '다시 누르면 위치를 고칠 수 있어요.',
    missing: '아직 배치도에 표시되지 않은 부스예요.',
    outside: '부스 위치가 {{hall}} 배치도 밖에 있어요.',
    noneInHall: '{{hall}} 배치도에 표시된 부스가 아직 없어요. 업체를 고르고 위치를 지정해 보세요.',
  },
  noPlan: {
    title: '이 팩에는 배치도가 없어요',
    hallTitle: '{{hall}} 배치도가 없어요',
    message: '입구의 안내도를 찍거나 배치도 이미지를 추가해 보세요.',
    positionMessage: '배치도를 먼저 추가한 뒤 {{name}} 부스를 눌러 주세요.',
  },
};
