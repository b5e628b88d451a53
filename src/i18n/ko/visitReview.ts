import type { visitReview as english } from '../en/visitReview';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const visitReview: KoreanCatalogue<typeof english> = {
  title: '방문 정리',
  startedAt: '{{date}} {{time}}',
  summary: '요약',
  summaryPlaceholder: '이번 방문을 한두 문장으로 정리해 보세요',
  rating: '평점',
  starCount_other: '별 {{count}}개',
  pendingClips_other: '녹음 {{count}}개는 아직 요약에 없어요. 글로 바뀌면 자동으로 반영돼요.',
  keyPoints: {
    title: '핵심 내용',
    add: '핵심 내용 추가',
    itemLabel: '핵심 내용 {{number}}',
    delete: '핵심 내용 {{number}} 삭제',
    placeholder: '단가, 납기, 인상 깊었던 점',
  },
  followUps: {
    title: '후속 조치',
    add: '후속 조치 추가',
    itemLabel: '후속 조치 {{number}}',
    delete: '후속 조치 {{number}} 삭제',
    placeholder: '다음에 할 일을 적어 보세요',
  },
  followUpDone: '완료: {{text}}',
  photos: '사진',
  notes: '메모',
  notesPlaceholder: '더 기억해 둘 내용을 적어 보세요',
  clips: '녹음',
  clipKinds: { answer: '그 밖의 녹음', memo: '내 음성 메모' },
  nextBooth: '다음 부스로',
  record: {
    memo: '음성 메모',
    answer: '답변 녹음',
    questionTitle: '어떤 질문의 답변인가요?',
    noQuestion: '질문 없이 녹음',
  },
  menu: {
    label: '방문 메뉴',
    company: '업체 변경',
    exhibitor: '업체 정보 보기',
  },
  notFound: {
    title: '삭제된 방문이에요',
    message: '이 방문의 녹음과 사진, 메모는 남아 있지 않아요.',
  },
};
