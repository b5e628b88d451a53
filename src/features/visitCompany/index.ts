export { CompanySuggestions } from './CompanySuggestions';
export { VisitCompanyScreen } from './VisitCompanyScreen';
