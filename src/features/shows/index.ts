export { ShowsScreen } from './ShowsScreen';
export { useShowMenu } from './useShowMenu';
