export { ShowHomeScreen } from './ShowHomeScreen';
