import type { shows as english } from '../en/shows';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const shows: KoreanCatalogue<typeof english> = {
  title: '전시회',
  addShow: '전시회 추가',
  importPack: '전시회 팩 가져오기',
  importDescription: '참가업체 목록(엑셀, CSV) 또는 전시회 팩',
  newShow: '빈 전시회 만들기',
  newShowDescription: '이름과 날짜만으로 시작해요',
  empty: {
    title: '부스 상담을 빠짐없이 담아요',
    message: '엑셀이나 CSV 참가업체 목록을 가져와 상담 내용을 녹음하면 출장 보고서까지 정리돼요.',
    privacy: '인터넷 없이 쓰고, 이 휴대폰에만 저장해요.',
  },
  phases: { upcoming: '예정된 전시회', past: '지난 전시회' },
  dayOfShow: '{{dayCount}}일 중 {{dayNumber}}일차',
  targetProgress: '방문 대상 진행률',
  counts: {
    visited: '방문 {{count, number}}곳',
    targets_other: '대상 {{count, number}}곳',
    exhibitors_other: '참가업체 {{count, number}}곳',
    visits_other: '방문 기록 {{count, number}}건',
    clips_other: '녹음 {{count, number}}개',
    turns_other: '통역 대화 {{count, number}}건',
    photos_other: '사진 {{count, number}}장',
  },
  menu: {
    edit: '전시회 정보 수정',
    import: '참가업체 가져오기',
    importDescription: '방문 대상과 기록은 그대로 남아요',
    share: '전시회 팩으로 공유',
    shareDescription: '방문 기록과 메모 없이 참가업체와 배치도만 보내요',
    delete: '전시회 삭제',
  },
  sharing: {
    preparing: '전시회 팩을 만들고 있어요…',
    noExhibitors: {
      title: '아직 공유할 내용이 없어요',
      message: '참가업체를 먼저 가져오거나 추가해 주세요.',
    },
    tooLarge: {
      title: '전시회 팩에 담기에는 너무 커요',
      message:
        '팩에는 {{megabytes}}MB, 참가업체 {{rowCount, number}}곳까지 담을 수 있어요. 배치도나 참가업체를 줄인 뒤 다시 시도해 주세요.',
    },
    plansReduced: {
      title: '배치도 화질을 낮춰서 보내요',
      message:
        '{{megabytes}}MB 제한에 맞추려고 팩의 배치도 크기를 줄였어요. 이 휴대폰의 배치도는 그대로예요.',
    },
  },
  deletion: {
    title: '‘{{name}}’ 전시회를 삭제할까요?',
    message: '{{contents}}도 이 휴대폰에서 함께 삭제돼요. 되돌릴 수 없어요.',
    emptyMessage: '참가업체와 방문 기록이 없는 전시회예요.',
    listEnd: '{{items}}, {{lastItem}}',
    done: '전시회를 삭제했어요',
  },
  form: {
    createTitle: '새 전시회',
    create: '전시회 만들기',
    name: '전시회 이름',
    nameRequired: '전시회 이름을 입력해 주세요.',
    todayHint: '오늘 날짜예요. 전시회 일정에 맞게 바꿔 주세요.',
    city: '도시 (선택)',
    language: '부스에서 쓰는 언어',
    discard: { title: '저장하지 않고 닫을까요?', confirm: '저장 안 함', cancel: '계속 입력' },
  },
};
