export { ClipCard } from './ClipCard';
export { PlayPauseButton } from './PlayPauseButton';
export { useClipPlayback } from './useClipPlayback';
export { useIsAudioMissing } from './useIsAudioMissing';
