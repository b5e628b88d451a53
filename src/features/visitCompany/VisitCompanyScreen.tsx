import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { observeVisitRecord } from '../../database/visitRecords';
import { useQuery } from '../../hooks';
import type { ScreenProps } from '../../routes';
import { Screen } from '../../ui';
import { ExhibitorSkeleton } from '../exhibitors';
import { DeletedVisit } from '../visits';
import { CompanyPicker } from './CompanyPicker';

export function VisitCompanyScreen({ navigation, route }: ScreenProps<'VisitCompany'>) {
  const { t } = useTranslation();
  const record = useQuery(observeVisitRecord, route.params.visitId);

  useLayoutEffect(() => navigation.setOptions({ title: t('visitCompany.title') }), [navigation, t]);

  if (record) return <CompanyPicker key={record.visit.id} record={record} />;
  return <Screen>{record === null ? <DeletedVisit /> : <ExhibitorSkeleton rowCount={6} />}</Screen>;
}
