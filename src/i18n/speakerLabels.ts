import type { ConversationStatus } from '../domain/interpreter/conversationState';
import type { Language } from '../domain/language/language';

const en = {
  holdToSpeak: 'Hold to speak',
  speakNow: 'Speak now',
  screenReaderHint: 'Double-tap to start, and again to finish.',
  language: 'Language',
  typeText: 'Type',
  correctText: 'Correct the text',
  emptyText: 'Enter what you want to say.',
  translate: 'Translate',
  playAloud: 'Play aloud',
  stopPlaying: 'Stop playing',
  statuses: {
    idle: 'Hold the button and speak. Let go to translate.',
    starting: 'One moment…',
    listening: 'Listening…',
    translating: 'Translating…',
    nothingHeard: 'Nothing was heard. Keep holding the button, and speak close to the phone.',
    modelMissing: 'These languages need to be downloaded first.',
    microphoneDenied: 'Microphone access is off. You can still type.',
    denied: 'Speech recognition is off. You can still type.',
    unsupported: 'This phone can’t interpret this language.',
    failed: 'That didn’t go through. Please try again.',
  } satisfies Record<ConversationStatus, string>,
};

export type SpeakerLabels = typeof en;

const ko: SpeakerLabels = {
  holdToSpeak: '누른 채 말하기',
  speakNow: '지금 말씀하세요',
  screenReaderHint: '두 번 탭하면 시작하고, 다시 두 번 탭하면 끝나요.',
  language: '언어',
  typeText: '직접 입력',
  correctText: '내용 고치기',
  emptyText: '하고 싶은 말을 입력해 주세요.',
  translate: '번역',
  playAloud: '소리로 듣기',
  stopPlaying: '재생 멈추기',
  statuses: {
    idle: '버튼을 누른 채 말하고, 손을 떼면 번역돼요.',
    starting: '잠시만요…',
    listening: '듣고 있어요…',
    translating: '번역하고 있어요…',
    nothingHeard: '말소리가 들리지 않았어요. 버튼을 누른 채 휴대폰 가까이에서 말해 주세요.',
    modelMissing: '언어를 먼저 내려받아야 해요.',
    microphoneDenied: '마이크 권한이 꺼져 있어요. 직접 입력은 할 수 있어요.',
    denied: '음성 인식이 꺼져 있어요. 직접 입력은 할 수 있어요.',
    unsupported: '이 휴대폰에서는 이 언어를 통역할 수 없어요.',
    failed: '처리하지 못했어요. 다시 시도해 주세요.',
  },
};

const zh: SpeakerLabels = {
  holdToSpeak: '按住说话',
  speakNow: '请讲',
  screenReaderHint: '轻点两下开始，再次轻点两下结束。',
  language: '语言',
  typeText: '输入文字',
  correctText: '修改文字',
  emptyText: '请输入您想说的话。',
  translate: '翻译',
  playAloud: '朗读',
  stopPlaying: '停止朗读',
  statuses: {
    idle: '请按住按钮说话，松开即可翻译。',
    starting: '请稍候…',
    listening: '正在聆听…',
    translating: '正在翻译…',
    nothingHeard: '没有听清。请按住按钮，靠近手机说话。',
    modelMissing: '需要先下载语言包。',
    microphoneDenied: '麦克风权限未开启，可以输入文字。',
    denied: '语音识别未开启，可以输入文字。',
    unsupported: '这部手机不支持该语言。',
    failed: '未能完成，请再试一次。',
  },
};

const ja: SpeakerLabels = {
  holdToSpeak: '押しながら話す',
  speakNow: 'お話しください',
  screenReaderHint: 'ダブルタップで開始し、もう一度ダブルタップで終了します。',
  language: '言語',
  typeText: '文字を入力',
  correctText: '内容を修正',
  emptyText: '伝えたい内容を入力してください。',
  translate: '翻訳',
  playAloud: '読み上げ',
  stopPlaying: '読み上げを停止',
  statuses: {
    idle: 'ボタンを押しながらお話しください。離すと翻訳します。',
    starting: '少々お待ちください…',
    listening: '聞き取り中…',
    translating: '翻訳中…',
    nothingHeard: '聞き取れませんでした。ボタンを押したまま、近くでお話しください。',
    modelMissing: '先に言語のダウンロードが必要です。',
    microphoneDenied: 'マイクがオフです。文字の入力はできます。',
    denied: '音声認識がオフです。文字の入力はできます。',
    unsupported: 'この端末はこの言語に対応していません。',
    failed: 'うまくいきませんでした。もう一度お試しください。',
  },
};

/** The text on one half of the interpreter, which the counterpart reads in their own language. */
export const SPEAKER_LABELS: Readonly<Record<Language, SpeakerLabels>> = { en, ko, zh, ja };
