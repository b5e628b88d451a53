export { ImportDetailsSheet } from './ImportDetailsSheet';
export { ImportProgress } from './ImportProgress';
export { PackImportProvider } from './PackImportProvider';
export { useImportPack } from './useImportPack';
