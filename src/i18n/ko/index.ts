import { activeVisit } from './activeVisit';
import { backup } from './backup';
import { clips } from './clips';
import { cloudSummary } from './cloudSummary';
import { common } from './common';
import { comparison } from './comparison';
import { contacts } from './contacts';
import { exhibitors } from './exhibitors';
import { floorPlan } from './floorPlan';
import { followUps } from './followUps';
import { interpreter } from './interpreter';
import { languageModels } from './languageModels';
import { offlineReadiness } from './offlineReadiness';
import { packErrors } from './packErrors';
import { packImport } from './packImport';
import { permissions } from './permissions';
import { photos } from './photos';
import { phrases } from './phrases';
import { planImport } from './planImport';
import { recovery } from './recovery';
import { report } from './report';
import { reportDocument } from './reportDocument';
import { settings } from './settings';
import { showHome } from './showHome';
import { shows } from './shows';
import { summary } from './summary';
import { templates } from './templates';
import { terms } from './terms';
import { visit } from './visit';
import { visitCompany } from './visitCompany';
import { visitReview } from './visitReview';
import { visits } from './visits';

export const ko = {
  activeVisit,
  backup,
  clips,
  cloudSummary,
  common,
  comparison,
  contacts,
  exhibitors,
  floorPlan,
  followUps,
  interpreter,
  languageModels,
  offlineReadiness,
  packErrors,
  packImport,
  permissions,
  photos,
  phrases,
  planImport,
  recovery,
  report,
  reportDocument,
  settings,
  showHome,
  shows,
  summary,
  templates,
  terms,
  visit,
  visitCompany,
  visitReview,
  visits,
};
