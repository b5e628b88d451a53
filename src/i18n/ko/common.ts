import type { common as english } from '../en/common';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const common: KoreanCatalogue<typeof english> = {
  add: '추가',
  back: '뒤로',
  cancel: '취소',
  close: '닫기',
  delete: '삭제',
  done: '완료',
  edit: '수정',
  flip: '뒤집기',
  loading: '불러오는 중',
  more: '더 보기',
  ok: '확인',
  retry: '다시 시도',
  save: '저장',
  unnamedCompany: '이름 없는 업체',
  startDate: '시작일',
  endDate: '종료일',
  actionFailed: {
    title: '처리하지 못했어요',
    message: '기존 기록은 그대로 있어요. 저장 공간을 확인하고 다시 시도해 주세요.',
  },
  languages: { zh: '중국어', ja: '일본어', en: '영어', ko: '한국어' },
};
