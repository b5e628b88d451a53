export { useAction, useExclusiveAction } from './useAction';
export { useObservableSelector, useObservableValue } from './useObservableValue';
export { useQuery } from './useQuery';
export { ServicesContext, useServices } from './useServices';
export { useToday } from './useToday';
