export { ExhibitorDetailScreen } from './ExhibitorDetailScreen';
export { ExhibitorsScreen } from './ExhibitorsScreen';
