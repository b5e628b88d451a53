export { ClipCard } from './ClipCard';
export { useClipPlayback } from './useClipPlayback';
