import type { report as english } from '../en/report';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const report: KoreanCatalogue<typeof english> = {
  title: '출장 보고서',
  chooseShow: '전시회',
  chooseFormat: '파일 형식',
  exportReport: '보고서 내보내기',
  exporting: '내보내는 중… {{percentage}}%',
  exportFailed: {
    title: '보고서를 내보내지 못했어요',
    message: '기록은 그대로 있어요. 저장 공간을 확인하고 다시 시도해 주세요.',
  },
  missingPhotos: {
    title_other: '사진 {{count}}장을 열지 못했어요',
    message: '나머지 내용은 모두 보고서에 담았어요.',
  },
  formats: {
    pdf: { label: 'PDF', description: '사진까지 담아 바로 읽을 수 있어요' },
    markdown: { label: 'Markdown', description: '위키나 메모 앱에 붙여 넣기 좋아요' },
    csv: { label: 'CSV', description: '방문 한 건을 한 줄로 정리해요' },
  },
  empty: {
    title: '보고서는 자동으로 써 드려요',
    message: '방문을 마치면 요약과 사진, 후속 조치가 여기에 모여요.',
    action: '참가업체 찾기',
  },
  emptyRange: {
    title: '이 기간에는 방문이 없어요',
    message: '마친 방문은 모두 다른 날짜에 있어요.',
    action: '전체 기간 보기',
  },
  totals: {
    companyCount: '방문 업체',
    topRatedCount: '평점 4점 이상',
    openFollowUpCount: '남은 후속 조치',
  },
  ratingLabel: '5점 만점에 {{rating}}점',
  documentTitle: '{{showName}} 출장 보고서',
  sections: { overview: '출장 개요', visits: '주요 일정', companies: '업체별 상담 내용' },
  fields: {
    date: '날짜',
    time: '시각',
    durationMinutes: '상담 시간(분)',
    company: '업체명',
    hall: '전시홀',
    booth: '부스',
    country: '국가',
    categories: '품목',
    website: '웹사이트',
    rating: '평가',
    summary: '요약',
    terms: '거래 조건',
    keyPoints: '핵심 내용',
    notes: '메모',
    conversation: '통역 대화',
    photos: '사진',
    followUps: '후속 조치',
  },
};
