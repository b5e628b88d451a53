export { RecordingFooter } from './RecordingFooter';
export { useVisitDeletion } from './useVisitDeletion';
export { useVisitRecording, type VisitRecording } from './useVisitRecording';
export { VisitNotices } from './VisitNotices';
export { VisitQuestionScreen } from './VisitQuestionScreen';
export { VisitScreen } from './VisitScreen';
