import type { followUps as english } from '../en/followUps';
import type { KoreanCatalogue } from './KoreanCatalogue';

export const followUps: KoreanCatalogue<typeof english> = {
  title: '후속 조치',
  openCount_other: '{{count}}건 남음',
  overdueCount_other: '{{count}}건 기한 지남',
  allDone: '모두 마쳤어요',
  statuses: {
    overdue: '기한 지남',
    today: '오늘까지',
    upcoming: '예정',
    undated: '기한 없음',
    done: '완료',
  },
  dueDate: {
    title: '기한',
    add: '기한 정하기: {{text}}',
    change: '{{date}}까지: {{text}}',
    presets: { today: '오늘', tomorrow: '내일', nextWeek: '일주일 뒤' },
    date: '날짜',
    choose: '날짜 고르기',
    remove: '기한 없애기',
  },
  empty: {
    title: '아직 후속 조치가 없어요',
    message: '부스에서 약속한 견적, 샘플, 도면 같은 할 일이 여기에 모여요.',
  },
};
