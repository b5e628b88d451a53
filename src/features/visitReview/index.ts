export { VisitReviewScreen } from './VisitReviewScreen';
