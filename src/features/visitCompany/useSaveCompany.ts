import { setVisitCompanyName, setVisitExhibitor } from '../../database/visitCompany';
import { useExclusiveAction, useServices } from '../../hooks';
import { refreshSummary } from '../../services/refreshSummary';

type Company = { readonly exhibitorId: string } | { readonly name: string };

/** Returns a function that saves the visit's company and then calls `onSaved`. */
export function useSaveCompany(visitId: string, onSaved?: () => void): (company: Company) => void {
  const services = useServices();
  const { database, platform } = services;

  const [saveCompany] = useExclusiveAction(async (company: Company) => {
    if ('name' in company) await setVisitCompanyName(database, visitId, company.name);
    else await setVisitExhibitor(database, visitId, company.exhibitorId);
    // A generated summary lists the exhibitor's categories.
    await refreshSummary(services, visitId);
    platform.haptics.playEffect('success');
    onSaved?.();
  });
  return saveCompany;
}
