export { ExhibitorDetailScreen } from './ExhibitorDetailScreen';
export { ExhibitorRow } from './ExhibitorRow';
export { ExhibitorSearch } from './ExhibitorSearch';
export { ExhibitorSkeleton } from './ExhibitorSkeleton';
export { ExhibitorsScreen } from './ExhibitorsScreen';
export { formatHallName } from './formatHallName';
