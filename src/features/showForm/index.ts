export { ShowDetailsForm } from './ShowDetailsForm';
export { ShowFormSheet } from './ShowFormSheet';
