import { createContext, type PropsWithChildren, useContext, useState } from 'react';
import { BehaviorSubject } from 'rxjs';

import type { IconComponent } from '../../ui';

export interface OptionLabel {
  readonly label: string;
  readonly description?: string;
  readonly icon?: IconComponent;
  readonly isDestructive?: boolean;
}

export interface PickerRequest {
  readonly title: string;
  readonly options: readonly OptionLabel[];
  /** -1 when no option is selected, as in a menu. */
  readonly selectedIndex: number;
  /** Receives the pressed option's index, or null when the sheet was dismissed. */
  readonly onClose: (index: number | null) => void;
}

type PickerRequestStore = BehaviorSubject<PickerRequest | null>;

const PickerRequestContext = createContext<PickerRequestStore | null>(null);

/** Holds the open picker's request, because route parameters cannot carry callbacks or icons. */
export function OptionPickerProvider({ children }: PropsWithChildren) {
  const [requestStore] = useState(() => new BehaviorSubject<PickerRequest | null>(null));
  return <PickerRequestContext value={requestStore}>{children}</PickerRequestContext>;
}

export function usePickerRequestStore(): PickerRequestStore {
  const requestStore = useContext(PickerRequestContext);
  if (!requestStore)
    throw new Error('The option picker requires an enclosing OptionPickerProvider');
  return requestStore;
}
