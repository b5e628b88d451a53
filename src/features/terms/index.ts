export { CurrencyField } from './CurrencyField';
export { TermFormSheet } from './TermFormSheet';
export { TermsSection } from './TermsSection';
