import type { photos as english } from '../en/photos';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const photos: KoreanCatalogue<typeof english> = {
  camera: '카메라',
  gallery: '갤러리',
  openCamera: '카메라 열기',
  addFromGallery: '갤러리에서 추가',
  takePhoto: '사진 찍기',
  photoType: '사진 종류',
  kinds: { booth: '부스', card: '명함', product: '제품', other: '기타' },
  photoLabel: '사진 {{number}}: {{kind}}',
  photoCount_other: '사진 {{count}}장',
  viewer: { position: '{{number}} / {{total}}', previous: '이전 사진', next: '다음 사진' },
  deletePhoto: '사진 삭제',
  deleteConfirmation: {
    title: '이 사진을 삭제할까요?',
    message: '방문 기록과 보고서에서 사라지고 되돌릴 수 없어요.',
  },
  saveFailed: {
    title_other: '사진 {{count}}장을 저장하지 못했어요',
    message:
      '다른 사진은 그대로 있어요. 저장 공간을 확인한 뒤 다시 시도하거나 다른 사진을 골라 주세요.',
  },
};
