export { DeletedVisit } from './DeletedVisit';
export { formatVisitDuration } from './formatVisitDuration';
export { VisitsScreen } from './VisitsScreen';
