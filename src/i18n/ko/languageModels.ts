import type { languageModels as english } from '../en/languageModels';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const languageModels: KoreanCatalogue<typeof english> = {
  kinds: { speech: '음성 인식', translation: '번역' },
  translationWith: '{{language}} 양방향 번역',
  statuses: {
    checking: '확인 중…',
    installed: '휴대폰에 있어요',
    downloading: '내려받는 중…',
    missing: '아직 받지 않았어요',
    unsupported: '이 휴대폰에서는 쓸 수 없어요',
  },
  download: '내려받기',
  downloadLabels: {
    speech: '{{title}} 음성 인식 내려받기',
    translation: '{{title}} 번역 내려받기',
  },
  outcomes: {
    offline: '먼저 인터넷에 연결해 주세요',
    failed: '아직 다 내려받지 못했어요',
  },
};
