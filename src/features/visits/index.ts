export { DeletedVisit } from './DeletedVisit';
export { formatVisitDuration } from './formatVisitDuration';
export { VisitsScreen } from './VisitsScreen';
export { VisitsEmptyState } from './VisitsEmptyState';
