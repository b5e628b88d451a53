export { AmountMismatchNotice } from './AmountMismatchNotice';
export { TermChips } from './TermChips';
