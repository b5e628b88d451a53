import type { phrases as english } from '../en/phrases';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const phrases: KoreanCatalogue<typeof english> = {
  title: '자주 쓰는 문장',
  add: '문장 추가',
  allLanguages: '전체',
  rowMenu: '‘{{text}}’ 수정 또는 삭제',
  deleteTitle: '이 문장을 삭제할까요?',
  search: {
    label: '문장 검색',
    clear: '검색어 지우기',
    emptyTitle: '찾는 문장이 없어요',
    emptyMessage: '다른 말로 검색하거나, 문장 추가를 눌러 입력한 내용을 저장해 보세요.',
  },
  empty: {
    title: '한 번 눌러 물어보세요',
    message: '“{{firstPhrase}}”처럼 부스에서 자주 묻는 {{count}}개 문장으로 시작해 보세요.',
    action: '{{language}} 기본 문장 추가',
    otherLanguage: '다른 언어 선택',
  },
  starters: {
    title: '기본 문장 추가',
    added_other: '문장 {{count}}개를 추가했어요',
    alreadyAdded: '이미 모두 추가했어요',
  },
  form: {
    newTitle: '새 문장',
    editTitle: '문장 수정',
    text: '문장',
    placeholder: '금요일까지 견적서를 보내 주실 수 있나요?',
    language: '입력한 언어',
    targetLanguage: '번역할 언어',
    translation: '번역',
    translationPlaceholder: '비워 두면 저장할 때 번역해요',
    translate: '번역하기',
    download: '내려받고 번역',
    errors: { blank: '문장을 입력해 주세요.', duplicate: '이 언어로 이미 저장한 문장이에요.' },
    outdated: {
      title: '다시 번역할까요?',
      message: '번역한 뒤에 문장이 바뀌었어요.',
      confirm: '다시 번역',
      cancel: '기존 번역 유지',
    },
    failures: {
      modelMissing: '언어를 내려받아야 해요. 번역을 직접 입력해도 돼요.',
      offline: '인터넷에 연결해 내려받거나 번역을 직접 입력해 주세요.',
      unsupported: '이 휴대폰에서는 번역할 수 없는 언어예요. 번역을 직접 입력해 주세요.',
      failed: '번역하지 못했어요. 다시 시도하거나 직접 입력해 주세요.',
    },
  },
  speech: {
    play: '소리로 들려주기',
    stop: '재생 멈추기',
    recordingStopped: '녹음을 마쳤어요',
    failedTitle: '소리로 읽지 못했어요',
    failedMessage: '휴대폰의 음성 설정에서 {{language}} 음성을 내려받은 뒤 다시 시도해 주세요.',
  },
};
