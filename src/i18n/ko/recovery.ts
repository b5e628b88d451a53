import type { recovery as english } from '../en/recovery';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const recovery: KoreanCatalogue<typeof english> = {
  screenFailed: {
    title: '화면에 문제가 생겼어요',
    message: '저장한 내용은 휴대폰에 그대로 있어요. 다시 시도하면 이어서 쓸 수 있어요.',
  },
  databaseFailed: {
    title: '기록을 열지 못했어요',
    message: '삭제된 내용은 없어요. 휴대폰 저장 공간을 확인한 뒤 다시 시도해 주세요.',
  },
  updateRequired: {
    title: '앱을 업데이트해 주세요',
    message: '이 버전에서는 기록을 읽을 수 없어요. 기록은 그대로 있으니 업데이트한 뒤 열어 주세요.',
  },
  databaseMissing: {
    title: '방문 기록을 찾지 못했어요',
    message: '녹음과 사진은 휴대폰에 남아 있어요. 지금 내보내서 사본을 보관해 주세요.',
  },
  databaseCorrupt: {
    title: '방문 기록이 손상됐어요',
    message:
      '녹음과 사진은 휴대폰에 남아 있어요. 먼저 사본을 내보낸 뒤, 새로 시작해서 최근 백업을 복원해 주세요.',
  },
  uninstallWarning: '앱을 삭제하지 마세요. 데이터도 함께 지워져요.',
  startAgain: {
    action: '새로 시작',
    title: '기록 없이 새로 시작할까요?',
    message:
      '전시회와 방문 기록이 없는 상태로 앱을 열어요. 기존 파일은 휴대폰에 그대로 남아요. 설정에서 파일을 내보내거나 백업을 복원할 수 있어요.',
    confirm: '기록 없이 시작',
    failed: '새로 시작하지 못했어요. 저장 공간을 확보한 뒤 다시 시도해 주세요.',
  },
  tryAgain: '다시 시도',
  exportData: '내 데이터 내보내기',
  exportFailed: '내보내지 못했어요. 저장 공간을 확보한 뒤 다시 내보내 주세요.',
};
