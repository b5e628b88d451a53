export { VisitCompanyScreen } from './VisitCompanyScreen';
