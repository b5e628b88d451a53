export { DatabaseErrorScreen } from './DatabaseErrorScreen';
export { ErrorBoundary } from './ErrorBoundary';
