import { useTranslation } from 'react-i18next';

import type { VisitRecord } from '../../domain/visit/visitRecord';
import { getCompanyName } from '../../i18n';
import { BoothBadge, Button, Divider, ListRow } from '../../ui';
import { ListHeading } from './ListHeading';

interface CurrentCompanyProps {
  record: VisitRecord;
  onRemove: () => void;
}

/** Renders nothing for an unnamed visit. */
export function CurrentCompany({ record, onRemove }: CurrentCompanyProps) {
  const { visit, exhibitor } = record;
  const { t } = useTranslation();
  if (!exhibitor && visit.companyName === '') return null;

  const name = getCompanyName(record, t);
  return (
    <>
      <ListHeading title={t('visitCompany.current')} />
      <ListRow
        title={name}
        leading={exhibitor && <BoothBadge hall={exhibitor.hallName} booth={exhibitor.boothCode} />}
        trailing={
          <Button
            label={t('visitCompany.remove')}
            aria-label={t('visitCompany.removeLabel', { name })}
            variant="neutral"
            size="small"
            onPress={onRemove}
          />
        }
      />
      <Divider />
    </>
  );
}
