export { ClipCard } from './ClipCard';
