export { formatVisitDuration } from './formatVisitDuration';
export { VisitsScreen } from './VisitsScreen';
