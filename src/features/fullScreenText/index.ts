export { FullScreenText } from './FullScreenText';
export { useSpeech } from './useSpeech';
