import type { visits as english } from '../en/visits';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const visits: KoreanCatalogue<typeof english> = {
  title: '방문 기록',
  open: '방문 기록 보기',
  inProgress: '방문 중',
  visitCount_other: '방문 {{count}}건',
  clipCount_other: '녹음 {{count}}개',
  openFollowUpCount_other: '후속 조치 {{count}}건',
  duration: '{{minutes}}분',
  ratingValue: '5점 만점에 {{rating}}점',
  search: {
    label: '방문 기록 검색',
    placeholder: '업체, 담당자, 메모, 대화 내용',
    clear: '검색어 지우기',
  },
  sources: {
    notes: '메모',
    summary: '요약',
    keyPoint: '핵심 내용',
    followUp: '후속 조치',
    contact: '연락처',
    translation: '녹음 번역',
    conversation: '통역 대화',
    transcript: '녹음 원문',
  },
  noResults: {
    title: '‘{{query}}’\n검색 결과가 없어요',
    message: '검색어를 줄이거나, 대화한 언어로 검색해 보세요.',
  },
  empty: {
    title: '아직 방문 기록이 없어요',
    message: '부스에서 방문을 시작하면 답변과 사진, 요약이 여기에 모여요.',
    action: '참가업체 찾기',
  },
};
