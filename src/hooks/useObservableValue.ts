import { useCallback, useSyncExternalStore } from 'react';
import type { BehaviorSubject } from 'rxjs';

type ObservableValue<Value> = Pick<BehaviorSubject<Value>, 'getValue' | 'subscribe'>;

/**
 * Returns `selectValue` of the current value, re-rendering only when that selection changes.
 * `selectValue` must return a primitive or a stable reference.
 */
export function useObservableSelector<Value, Selection>(
  source: ObservableValue<Value>,
  selectValue: (value: Value) => Selection,
): Selection {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscription = source.subscribe(onChange);
      return () => subscription.unsubscribe();
    },
    [source],
  );
  return useSyncExternalStore(subscribe, () => selectValue(source.getValue()));
}

export function useObservableValue<Value>(source: ObservableValue<Value>): Value {
  return useObservableSelector(source, (value) => value);
}
