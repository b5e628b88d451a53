export { HighlightedText } from './HighlightedText';
export { SearchResultList } from './SearchResultList';
export { usePagedRequest } from './usePagedRequest';
