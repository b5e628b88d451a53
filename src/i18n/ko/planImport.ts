import type { planImport as english } from '../en/planImport';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const planImport: KoreanCatalogue<typeof english> = {
  addTitle: '배치도 추가',
  replaceTitle: '배치도 바꾸기',
  hall: '전시홀',
  newHall: '새 홀',
  hallName: '홀 이름',
  hallNamePlaceholder: '예: 3홀',
  defaultHallName: '메인 홀',
  nameErrors: {
    required: '홀 이름을 입력해 주세요.',
    duplicate: '이미 있는 홀이에요. 위에서 선택해 주세요.',
  },
  keepPositions_other: '부스 위치 {{count, number}}개 유지',
  keepPositionsHint: '원래 배치도와 같은 범위를 담은 이미지여야 위치가 맞아요.',
  sources: {
    camera: { title: '사진 찍기', hint: '입구 안내판이나 안내 책자' },
    photos: { title: '사진에서 고르기', hint: '화면 캡처나 저장한 이미지' },
    files: { title: '파일에서 고르기', hint: '주최 측이 제공한 PNG·JPEG 파일' },
  },
  saving: '배치도를 준비하고 있어요…',
  remove: {
    action: '이 배치도 삭제',
    title: '‘{{hallName}}’ 배치도를 삭제할까요?',
    message: '부스 위치도 함께 지워져요. 참가업체, 방문 대상, 방문 기록은 그대로 남아요.',
    confirm: '삭제',
  },
};
