import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { hasContactDetails } from '../../domain/visit/visitContact';
import type { VisitRecord } from '../../domain/visit/visitRecord';
import { useExclusiveAction, useServices } from '../../hooks';
import { shareContacts } from '../../services/shareContacts';
import { BottomBar, Button, Text } from '../../ui';
import { ActiveVisitBar } from '../activeVisit';

interface ExportBarProps {
  showName: string;
  records: readonly VisitRecord[];
}

export function ExportBar({ showName, records }: ExportBarProps) {
  const { t } = useTranslation();
  const services = useServices();
  const contacts = records.flatMap((record) => record.contacts).filter(hasContactDetails);
  const unconfirmedCount = contacts.filter(({ isConfirmed }) => !isConfirmed).length;
  const [exportContacts, isExporting] = useExclusiveAction(() =>
    shareContacts(services, records, t('contacts.export.fileTitle', { showName })),
  );
  if (contacts.length === 0) return <ActiveVisitBar />;

  return (
    <BottomBar>
      {unconfirmedCount > 0 && (
        <Text variant="footnote" color="textSecondary" align="center">
          {t('contacts.export.unconfirmed', { count: unconfirmedCount })}
        </Text>
      )}
      <Button
        icon={Share}
        label={t('contacts.export.action', { count: contacts.length })}
        isLoading={isExporting}
        onPress={exportContacts}
      />
      <ActiveVisitBar isEmbedded />
    </BottomBar>
  );
}
