export { ModelList } from './ModelList';
export { ModelRow } from './ModelRow';
export { useModelDownload } from './useModelDownload';
export { useModelStatuses } from './useModelStatuses';
