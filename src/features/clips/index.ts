export { ClipCard } from './ClipCard';
export { useClipPlayback } from './useClipPlayback';
export { useIsAudioMissing } from './useIsAudioMissing';
