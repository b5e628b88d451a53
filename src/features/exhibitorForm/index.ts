export { ExhibitorFormSheet } from './ExhibitorFormSheet';
