import type { permissions as english } from '../en/permissions';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const permissions: KoreanCatalogue<typeof english> = {
  openSettings: '설정 열기',
  microphone: {
    title: '마이크 권한이 꺼져 있어요',
    message: '답변을 녹음하려면 설정에서 허용해 주세요. 사진과 메모는 그대로 쓸 수 있어요.',
  },
  camera: {
    title: '카메라 권한이 꺼져 있어요',
    message: '사진을 찍으려면 설정에서 허용해 주세요. 갤러리 사진은 지금도 추가할 수 있어요.',
  },
  speech: {
    title: '음성 인식 권한이 꺼져 있어요',
    message: '지금은 녹음만 저장돼요. 설정에서 허용하면 글로 바꿔 드려요.',
  },
};
