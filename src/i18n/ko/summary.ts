import type { summary as english } from '../en/summary';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const summary: KoreanCatalogue<typeof english> = {
  statuses: {
    device: '이 휴대폰에서 만든 요약',
    cloud: '클라우드 요약',
    requesting: '클라우드 요약을 만들고 있어요…',
    waiting: '녹음이 글로 바뀌면 클라우드 요약을 시작해요',
    outdated: '클라우드 요약 이후 방문 내용이 바뀌었어요',
  },
  // These sentences appear in the trip report, so they use the formal register.
  categories: '전시 품목: {{categories}}.',
  contents: '부스를 방문했습니다({{contents}}).',
  noContents: '부스를 방문했습니다.',
  terms: {
    unitPrice: '단가 {{values}}',
    moq: '최소 주문 {{values}}',
    noMoq: '최소 주문 수량 없음',
    leadTime: '납기 {{values}}',
  },
};
