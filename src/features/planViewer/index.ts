export { PlanViewer, type PlanViewerHandle } from './PlanViewer';
export { ZoomableView } from './ZoomableView';
