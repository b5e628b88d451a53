export { useAction, useExclusiveAction } from './useAction';
export { useCancellableTask } from './useCancellableTask';
export { useCloseSheet } from './useCloseSheet';
export { useDeleteConfirmation } from './useDeleteConfirmation';
export { useDiscardConfirmation } from './useDiscardConfirmation';
export { useObservableSelector, useObservableValue } from './useObservableValue';
export { useQuery } from './useQuery';
export { ServicesContext, useServices } from './useServices';
export { useToday } from './useToday';
