export { ComparisonPreview } from './ComparisonPreview';
export { ComparisonScreen } from './ComparisonScreen';
