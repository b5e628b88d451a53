import type { report as english } from '../en/report';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const report: KoreanCatalogue<typeof english> = {
  title: '출장 보고서',
  chooseShow: '전시회',
  chooseFormat: '파일 형식',
  exportReport: '보고서 내보내기',
  exporting: '내보내는 중… {{percentage}}%',
  cancelling: '취소하는 중…',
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
    word: { label: 'Word', description: '제출하기 전에 고쳐 쓸 수 있어요' },
    excel: { label: 'Excel', description: '방문, 업체 비교, 후속 조치를 시트로 나눠요' },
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
  fields: { keyPoints: '핵심 내용', photos: '사진', followUps: '후속 조치' },
  unconfirmedTerms: '확인할 거래 조건이 있어요',
  shareVisit: '방문 내용을 글로 공유',
  includeAnswers: '질문과 답변도 넣기',
  activeVisit: {
    message: '‘{{name}}’ 방문이 아직 진행 중이에요. 방문을 마치면 보고서에 들어가요.',
    action: '방문 열기',
  },
  untranscribedClips_other: '녹음 {{count}}개는 아직 글로 바뀌지 않아 보고서에 빠져 있어요.',
  reducedPhotos:
    '사진이 많아서 파일이 너무 커지지 않게 화질을 낮춰요. 기간을 줄이면 더 선명하게 담을 수 있어요.',
  details: {
    title: '작성자와 출장 목적',
    prompt: '첫 페이지에 넣을 내용을 적어 주세요',
    hint: '이름과 부서는 다음 보고서에도 그대로 들어가요.',
    authorName: { label: '작성자', placeholder: '이름과 직급' },
    department: { label: '부서', placeholder: '소속 팀' },
    purpose: { label: '출장 목적', placeholder: '예: 서보 모터 신규 공급사 발굴' },
  },
  conclusion: {
    hint: '초안은 방문 기록에 따라 바뀌어요. 직접 고치면 고친 그대로 남아요.',
    placeholder: '출장 결과와 의견을 적어 보세요',
    omitted: '내용이 없어 보고서에서 빠져요',
    restore: {
      action: '기록으로 초안 다시 쓰기',
      title: '새 초안으로 바꿀까요?',
      message: '직접 쓴 내용이 지워져요. 되돌릴 수 없어요.',
      confirm: '바꾸기',
    },
  },
};
