export { ActiveVisitBar } from './ActiveVisitBar';
export { ElapsedTime } from './ElapsedTime';
export { StartVisitBar } from './StartVisitBar';
export { useStartVisit } from './useStartVisit';
