export { DateRangeField } from './DateRangeField';
