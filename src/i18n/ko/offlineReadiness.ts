import type { offlineReadiness as english } from '../en/offlineReadiness';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const offlineReadiness: KoreanCatalogue<typeof english> = {
  title: '오프라인 준비',
  summaries: {
    actionRequired_other: '준비할 항목이 {{count, number}}개 있어요',
    downloading: '언어를 내려받고 있어요…',
    limited: '녹음은 되지만 일부 기능이 제한돼요',
    ready: '인터넷 없이 쓸 준비가 됐어요',
  },
  messages: {
    modelMissing:
      '중국 본토에서는 언어 내려받기가 자주 실패해요. 출국 전에 와이파이로 받아 두세요. 이미 현지라면 로밍 데이터로 시도해 보세요.',
    actionRequired: '부스에서 바로 쓸 수 있게 지금 준비해 두세요.',
    downloading: '끝날 때까지 인터넷 연결을 유지해 주세요. 앱은 계속 쓸 수 있어요.',
    limited:
      '이 휴대폰은 아래 언어 중 일부의 음성 인식이나 번역을 지원하지 않아요. 녹음, 사진, 메모는 그대로 쓸 수 있어요.',
    ready: '이 전시회에서는 인터넷 없이도 녹음, 음성 인식, 통역을 쓸 수 있어요.',
  },
  warning: {
    upcoming: {
      title: '출국 전에 언어를 내려받아 두세요',
      message: '음성 인식과 통역에 필요해요. 중국 본토에서는 내려받기가 자주 실패해요.',
    },
    current: {
      title: '아직 내려받지 않은 언어가 있어요',
      message: '녹음은 계속해도 돼요. 언어를 내려받으면 자동으로 글로 바꾸고 번역해 드려요.',
    },
    action: '준비하기',
  },
  direction: '{{from}} → {{to}}',
  downloadAll: '모두 내려받기',
  connectToDownload: '인터넷 연결 후 내려받기',
  phone: '권한과 저장 공간',
  permissions: {
    kinds: { microphone: '마이크', speech: '음성 인식 권한', camera: '카메라' },
    statuses: {
      granted: '허용했어요',
      undetermined: '아직 허용하지 않았어요',
      denied: '꺼져 있어요',
    },
    allow: '허용',
    openSettings: '설정 열기',
  },
  storage: {
    free: '{{size}} 남음',
    unknown: '남은 공간을 확인하지 못했어요',
    recommended: '{{size}} 이상이면 넉넉해요',
    action: '공간 확보',
    instructionsTitle: '저장 공간 확보하기',
    instructions:
      '휴대폰 설정의 저장 공간에서 필요 없는 동영상이나 앱을 지워 주세요. 지난 전시회는 보고서를 내보낸 뒤 삭제해도 돼요. 녹음 1시간에 약 115MB가 필요해요.',
  },
};
