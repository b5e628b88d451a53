export { LanguageField } from './LanguageField';
export { ShowDetailsFields } from './ShowDetailsFields';
export { ShowFormSheet } from './ShowFormSheet';
export { useShowDetailsForm } from './useShowDetailsForm';
