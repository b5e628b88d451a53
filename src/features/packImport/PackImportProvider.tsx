import { createContext, type PropsWithChildren, useContext, useState } from 'react';

import type { Pack } from '../../domain/pack/pack';

export type ImportState =
  | { readonly status: 'idle' }
  | { readonly status: 'importing'; readonly fileName: string }
  | { readonly status: 'awaitingDetails'; readonly fileName: string; readonly pack: Pack };

type ImportStateAccessor = [state: ImportState, setState: (state: ImportState) => void];

const ImportStateContext = createContext<ImportStateAccessor | null>(null);

/** Holds the current import, whose parsed content is too large for route parameters. */
export function PackImportProvider({ children }: PropsWithChildren) {
  const accessor = useState<ImportState>({ status: 'idle' });
  return <ImportStateContext value={accessor}>{children}</ImportStateContext>;
}

export function useImportState(): ImportStateAccessor {
  const accessor = useContext(ImportStateContext);
  if (!accessor) throw new Error('useImportState requires an enclosing PackImportProvider');
  return accessor;
}
