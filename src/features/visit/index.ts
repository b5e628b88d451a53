export { RecordingFooter } from './RecordingFooter';
export { useVisitRecording, type VisitRecording } from './useVisitRecording';
export { VisitQuestionScreen } from './VisitQuestionScreen';
export { VisitScreen } from './VisitScreen';
