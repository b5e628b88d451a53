import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { observeShow } from '../../database/shows';
import { observeVisitRecord } from '../../database/visitRecords';
import type { TermKind } from '../../domain/terms/term';
import { LANGUAGE_CURRENCIES } from '../../domain/terms/termUnits';
import type { VisitRecord } from '../../domain/visit/visitRecord';
import { useQuery } from '../../hooks';
import type { ScreenProps } from '../../routes';
import { radii, SheetLayout, Skeleton } from '../../ui';
import { TermForm } from './TermForm';

interface VisitTermFormProps {
  record: VisitRecord;
  termId?: string;
  kind?: TermKind;
}

function FormSkeleton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SheetLayout
      title={t('terms.title')}
      closeLabel={t('common.close')}
      onClose={() => navigation.goBack()}
    >
      <Skeleton height={420} radius={radii.button} />
    </SheetLayout>
  );
}

function VisitTermForm({ record: { visit, terms }, termId, kind }: VisitTermFormProps) {
  const show = useQuery(observeShow, visit.showId);
  if (!show) return <FormSkeleton />;
  return (
    <TermForm
      visit={visit}
      initialTerm={terms.find(({ id }) => id === termId)}
      initialKind={kind}
      defaultCurrency={show.localCurrency ?? LANGUAGE_CURRENCIES[visit.counterpartLanguage]}
    />
  );
}

export function TermFormSheet({ route }: ScreenProps<'TermForm'>) {
  const { visitId, termId, kind } = route.params;
  const record = useQuery(observeVisitRecord, visitId);
  return record ? <VisitTermForm record={record} termId={termId} kind={kind} /> : <FormSkeleton />;
}
