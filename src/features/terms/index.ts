export { ChoiceField } from './ChoiceField';
export { TermFormSheet } from './TermFormSheet';
export { TermsSection } from './TermsSection';
