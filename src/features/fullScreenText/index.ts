export { FullScreenText } from './FullScreenText';
