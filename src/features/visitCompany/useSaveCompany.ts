import { useNavigation } from '@react-navigation/native';

import { setVisitCompanyName, setVisitExhibitor } from '../../database/visitCompany';
import { useExclusiveAction, useServices } from '../../hooks';
import { refreshSummary } from '../../services/refreshSummary';

type Company = { readonly exhibitorId: string } | { readonly name: string };

/** Returns a function that saves the visit's company and closes the screen. */
export function useSaveCompany(visitId: string): (company: Company) => void {
  const navigation = useNavigation();
  const services = useServices();
  const { database, platform } = services;

  const [saveCompany] = useExclusiveAction(async (company: Company) => {
    if ('name' in company) await setVisitCompanyName(database, visitId, company.name);
    else await setVisitExhibitor(database, visitId, company.exhibitorId);
    // A generated summary lists the exhibitor's categories.
    await refreshSummary(services, visitId);
    platform.haptics.playEffect('success');
    if (navigation.isFocused()) navigation.goBack();
  });
  return saveCompany;
}
