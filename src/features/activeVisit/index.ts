export { ActiveVisitBar } from './ActiveVisitBar';
export { ElapsedTime } from './ElapsedTime';
export { QuickVisitBar } from './QuickVisitBar';
export { StartVisitBar } from './StartVisitBar';
export { useStartVisit } from './useStartVisit';
