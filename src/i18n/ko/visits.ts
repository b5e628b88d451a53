import type { visits as english } from '../en/visits';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const visits: KoreanCatalogue<typeof english> = {
  title: '방문 기록',
  unnamed: '이름 없는 방문',
  inProgress: '방문 중',
  visitCount_other: '방문 {{count}}건',
  clipCount_other: '녹음 {{count}}개',
  openFollowUpCount_other: '후속 조치 {{count}}건',
  duration: '{{minutes}}분',
  ratingValue: '5점 만점에 {{rating}}점',
  empty: {
    title: '아직 방문 기록이 없어요',
    message: '부스에서 방문을 시작하면 답변과 사진, 요약이 여기에 모여요.',
    action: '참가업체 찾기',
  },
};
