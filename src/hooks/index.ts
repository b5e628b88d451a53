export { useAction, useExclusiveAction } from './useAction';
export { useCloseSheet } from './useCloseSheet';
export { useDiscardConfirmation } from './useDiscardConfirmation';
export { useObservableSelector, useObservableValue } from './useObservableValue';
export { useQuery } from './useQuery';
export { ServicesContext, useServices } from './useServices';
export { useToday } from './useToday';
export { useCancellableTask } from './useCancellableTask';
