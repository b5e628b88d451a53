export { PhraseFormSheet } from './PhraseFormSheet';
export { PhraseScreen } from './PhraseScreen';
export { PhrasesScreen } from './PhrasesScreen';
