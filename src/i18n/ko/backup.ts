import type { backup as english } from '../en/backup';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const backup: KoreanCatalogue<typeof english> = {
  title: '백업',
  systemNote:
    '휴대폰의 시스템 백업(iCloud, Google)에는 이 앱의 데이터가 들어가지 않아요. 백업 파일을 다른 곳에 보관해 주세요.',
  create: {
    action: '백업하기',
    description: '전시회 하나 또는 전체를 파일로 저장해요',
    heading: '휴대폰 밖에도 보관해 두세요',
    message: 'zip 파일 하나로 만들어 컴퓨터나 드라이브, 메신저로 보낼 수 있어요.',
    scope: '백업 대상',
    everything: '전체',
    everythingDescription: '모든 전시회와 내 템플릿, 저장한 문장',
    full: { title: '녹음 포함', description: '기록, 사진, 배치도와 녹음을 모두 담아요' },
    small: {
      title: '녹음 제외',
      description: '받아쓴 글은 담고 음성만 빼요. 녹음은 나중에 따로 백업할 수 있어요.',
    },
    privacy: '백업 파일에는 비밀번호가 없어요. 파일을 가진 사람은 누구나 기록을 볼 수 있어요.',
    submit: '백업 만들기',
    pending: '백업을 만들고 있어요',
  },
  ready: {
    title: '파일을 저장했나요?',
    message: '이 휴대폰이 아닌 곳에 보관해야 기록을 지킬 수 있어요.',
    confirm: '네, 저장했어요',
    shareAgain: '다시 공유',
    saved: '백업을 마쳤어요',
  },
  progress: {
    label: '진행률',
    message: '끝날 때까지 이 화면을 열어 두세요.',
    percentage: '{{percentage}}% 완료',
    cancelling: '취소하는 중…',
  },
  restore: {
    title: '복원',
    action: '백업에서 복원',
    description: '이 휴대폰에 없는 기록만 추가해요',
    createdAt: '{{date}} {{time}} 백업',
    additions: '추가할 항목',
    counts: {
      showCount: '전시회',
      visitCount: '방문 기록',
      photoCount: '사진',
      audioFileCount: '녹음',
    },
    otherRecords: '그 밖의 기록과 파일',
    assurance: '이 휴대폰의 기록은 지우거나 덮어쓰지 않아요.',
    submit: '복원하기',
    pending: '기록을 복원하고 있어요',
    done: { title: '복원을 마쳤어요', message: '백업에 있던 기록을 이 휴대폰에서 볼 수 있어요.' },
    nothingNew: {
      title: '새로 추가할 기록이 없어요',
      message: '이 백업의 내용은 이미 모두 휴대폰에 있어요.',
    },
    openShow: '전시회 열기',
    openShows: '전시회 목록 보기',
    chooseAgain: '다른 파일 선택',
    unchanged: '이 휴대폰의 기록은 그대로예요.',
  },
  chooseShow: '전시회 하나 선택',
  errors: {
    archiveTooLarge: {
      title: '파일 하나에 담기엔 너무 커요',
      message:
        '백업 하나에 {{limit}}까지 담을 수 있어요. 전시회별로 나누거나 녹음을 빼고 백업해 주세요.',
    },
    insufficientSpace: {
      title: '저장 공간이 부족해요',
      message: '휴대폰 저장 공간을 {{size}} 더 확보한 뒤 다시 시도해 주세요.',
    },
    notABackup: {
      title: '백업 파일이 아니에요',
      message: '이 앱의 백업하기로 만든 zip 파일을 선택해 주세요.',
    },
    corruptArchive: {
      title: '백업 파일이 온전하지 않아요',
      message: '파일이 중간에 끊겼거나 손상됐어요. 다시 내려받거나 복사해 주세요.',
    },
    newerVersion: {
      title: '앱을 먼저 업데이트해 주세요',
      message: '더 최신 버전의 앱에서 만든 백업이에요.',
    },
    unsafePath: {
      title: '안전하지 않은 백업이에요',
      message: '내용이 바뀌어 백업에 없어야 할 파일이 들어 있어요. 원본 파일을 사용해 주세요.',
    },
    unexpected: {
      title: '끝까지 진행하지 못했어요',
      message: '휴대폰의 저장 공간을 확인한 뒤 다시 시도해 주세요.',
    },
  },
  status: {
    never: '아직 백업하지 않았어요',
    latest: '마지막 백업: {{date}} {{time}}',
  },
  reminder: {
    title_other: '백업하지 않은 방문 {{count, number}}건',
    message: '기록이 이 휴대폰에만 있어요. 녹음을 빼고 백업하면 금방 보낼 수 있어요.',
    action: '지금 백업하기',
  },
  missingAudio: {
    title: '이 휴대폰에 녹음이 없어요',
    message: '녹음 포함 백업을 복원하면 추가돼요.',
  },
};
