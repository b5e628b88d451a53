import type { comparison as english } from '../en/comparison';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const comparison: KoreanCatalogue<typeof english> = {
  title: '업체 비교',
  description: '단가, MOQ, 납기',
  previewTitle: '{{industry}} 업체 비교',
  seeAll: '전체 보기',
  unknownPrice: '단가 미확인',
  columns: { rating: '평점', price: '단가', moq: 'MOQ', leadTime: '납기', certifications: '인증' },
  sort: {
    unsorted: '{{column}} 기준 정렬',
    ascending: '{{column}} 오름차순',
    descending: '{{column}} 내림차순',
  },
  empty: {
    title: '아직 비교할 업체가 없어요',
    message: '방문을 마치면 단가와 최소 주문 수량, 납기를 한눈에 비교할 수 있어요.',
  },
};
