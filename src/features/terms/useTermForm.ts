import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { buildTermDraft, termDraftSchema } from '../../domain/terms/termDraft';
import type { TermContent } from '../../domain/terms/visitTerm';

export function useTermForm(initialContent: TermContent) {
  return useForm({
    resolver: zodResolver(termDraftSchema),
    defaultValues: buildTermDraft(initialContent),
  });
}

export type TermFormControl = ReturnType<typeof useTermForm>['control'];
