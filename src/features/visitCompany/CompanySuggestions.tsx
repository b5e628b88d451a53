import { useNavigation } from '@react-navigation/native';
import IdCard from 'lucide-react-native/icons/id-card';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { observeSuggestedExhibitors } from '../../database/exhibitorSuggestions';
import { hasContactDetails } from '../../domain/visit/visitContact';
import type { VisitRecord } from '../../domain/visit/visitRecord';
import { useQuery } from '../../hooks';
import { joinDetails } from '../../i18n';
import { Banner } from '../../ui';
import { useSaveCompany } from './useSaveCompany';

/**
 * For a visit without an exhibitor: offers the exhibitors that match its contacts, or else the
 * company name of a contact when the visit is unnamed. Without either, it renders `children`.
 */
export function CompanySuggestions({
  record: { visit, contacts },
  children,
}: PropsWithChildren<{ record: VisitRecord }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveCompany = useSaveCompany(visit.id);
  const exhibitors = useQuery(
    observeSuggestedExhibitors,
    visit.showId,
    contacts.filter(hasContactDetails),
  );
  const name = contacts.map(({ company, localCompany }) => company || localCompany).find(Boolean);
  const otherCompanyAction = {
    label: t('visit.company.other'),
    onPress: () => navigation.navigate('VisitCompany', { visitId: visit.id }),
  };

  if (exhibitors?.length === 0 && name && visit.companyName === '') {
    return (
      <Banner
        icon={IdCard}
        title={t('contacts.company.question', { name })}
        message={t('contacts.company.unlisted')}
        action={{ label: t('contacts.company.useName'), onPress: () => saveCompany({ name }) }}
        secondaryAction={otherCompanyAction}
      />
    );
  }
  if (!exhibitors?.length) return children;
  return exhibitors.map((exhibitor) => (
    <Banner
      key={exhibitor.id}
      icon={IdCard}
      title={t('contacts.company.question', { name: exhibitor.name })}
      message={joinDetails([t('contacts.company.match'), exhibitor.boothCode, exhibitor.localName])}
      action={{
        label: t('contacts.company.useExhibitor'),
        onPress: () => saveCompany({ exhibitorId: exhibitor.id }),
      }}
      secondaryAction={otherCompanyAction}
    />
  ));
}
