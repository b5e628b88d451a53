export { ConclusionScreen } from './ConclusionScreen';
export { ReportDetailsSheet } from './ReportDetailsSheet';
export { ReportScreen } from './ReportScreen';
