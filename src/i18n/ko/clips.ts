import type { clips as english } from '../en/clips';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const clips: KoreanCatalogue<typeof english> = {
  play: '녹음 재생',
  pause: '재생 일시 정지',
  position: '재생 위치',
  playbackFailed: '녹음을 재생하지 못했어요',
  playSentenceHint: '이 문장부터 녹음을 재생해요',
  options: '녹음 메뉴',
  menuTitle: '{{language}} 녹음 · {{duration}}',
  translate: '번역하기',
  changeLanguage: '다른 언어로 받아쓰기',
  edit: {
    label: '글 수정',
    transcript: '받아쓴 글 ({{language}})',
    translation: '번역 ({{language}})',
    translateAgain: '다시 번역',
  },
  retranscribe: {
    label: '다시 받아쓰기',
    description: '다른 언어로도 받아쓸 수 있어요',
    pickerTitle: '녹음된 언어',
    title: '{{language}}로 다시 받아쓸까요?',
    message: '직접 고친 내용을 포함해 받아쓴 글과 번역이 새로 바뀌어요. 녹음은 그대로 남아요.',
    confirm: '새로 받아쓰기',
  },
  delete: {
    label: '녹음 삭제',
    title: '{{duration}} 길이의 녹음을 삭제할까요?',
    message: '받아쓴 글과 번역도 함께 삭제되고, 되돌릴 수 없어요.',
  },
  openSettings: '설정 열기',
  notices: {
    waiting: '저장했어요. 차례를 기다리는 중…',
    transcribing: '음성을 글로 바꾸는 중…',
    translating: '번역하는 중…',
    noSpeech: '이 녹음에서는 {{language}} 말소리가 들리지 않았어요.',
    notTranslated: '아직 번역하지 않은 글이에요.',
    speechModelMissing: '녹음은 저장했어요. {{language}}를 내려받으면 글로 바꿔 드려요.',
    translationModelMissing: '{{language}} 번역을 내려받으면 번역해 드려요.',
    speechDenied: '녹음은 저장했어요. 음성 인식을 허용하면 글로 바꿔 드려요.',
    speechUnsupported: '녹음은 저장했어요. 이 휴대폰은 {{language}} 받아쓰기를 지원하지 않아요.',
    translationUnsupported: '이 휴대폰은 {{language}} 번역을 지원하지 않아요.',
    transcriptionFailed: '글로 바꾸지 못했어요. 녹음은 저장돼 있어요.',
    translationFailed: '번역하지 못했어요. 받아쓴 글은 저장돼 있어요.',
  },
};
