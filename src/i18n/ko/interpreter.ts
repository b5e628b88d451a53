import type { interpreter as english } from '../en/interpreter';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const interpreter: KoreanCatalogue<typeof english> = {
  open: '통역',
  conversation: '통역 대화',
  sides: { me: '나', them: '업체' },
  turnOptions: '대화 메뉴',
  translation: {
    add: '번역하기',
    failedTitle: '번역하지 못했어요',
    failedMessage: '설정에서 두 언어를 내려받았는지 확인하고 다시 시도해 주세요.',
  },
  deleteTurn: '이 내용을 삭제할까요?',
  deleteAttachedTurn: '방문 기록에서도 녹음과 함께 삭제돼요.',
  phrase: { save: '문장 저장', saved: '자주 쓰는 문장에 저장했어요' },
  attach: {
    label: '방문에 첨부',
    attached: '방문에 첨부됨',
    title: '{{companyName}} 방문에 첨부할까요?',
    message: '이 대화와 녹음이 방문 기록에 남고, 요약과 보고서에 반영돼요.',
    confirm: '첨부',
    startTitle: '이 대화로 방문을 시작할까요?',
    startConfirm: '방문 시작',
  },
  recovery: {
    download: '언어 내려받기',
    downloading: '내려받는 중…',
    offline: '인터넷에 연결하면 내려받을 수 있어요.',
    openSettings: '설정 열기',
    typeInstead: '직접 입력',
  },
  history: {
    title: '대화 기록',
    clear: '기록 지우기',
    clearTitle_other: '대화 {{count}}건을 삭제할까요?',
    clearMessage: '방문에 첨부한 대화는 그대로 남아요.',
    emptyTitle: '아직 나눈 대화가 없어요',
    emptyMessage: '업체와 나눈 말이 두 언어로 여기에 모여요.',
    emptyAction: '대화 시작',
  },
};
