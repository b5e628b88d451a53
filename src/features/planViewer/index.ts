export { PlanViewer, type PlanViewerHandle } from './PlanViewer';
