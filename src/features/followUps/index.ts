export { DueDateButton } from './DueDateButton';
export { DueDateSheet } from './DueDateSheet';
export { FollowUpCheckbox } from './FollowUpCheckbox';
export { FollowUpsLink } from './FollowUpsLink';
export { FollowUpsScreen } from './FollowUpsScreen';
