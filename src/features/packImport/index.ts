export { ImportScreen } from './ImportScreen';
export { useImportPack } from './useImportPack';
export { useIncomingFiles } from './useIncomingFiles';
