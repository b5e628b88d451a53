import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { type ShowDetails, showDetailsSchema } from '../../domain/show/showDetails';
import { useToday } from '../../hooks';

export function useShowDetailsForm(initialValues?: Partial<ShowDetails>) {
  const today = useToday();
  return useForm({
    resolver: zodResolver(showDetailsSchema),
    defaultValues: {
      name: '',
      startDate: today,
      endDate: today,
      city: null,
      counterpartLanguage: null,
      ...initialValues,
    },
  });
}
