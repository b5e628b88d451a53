import { activeVisit } from './activeVisit';
import { clips } from './clips';
import { common } from './common';
import { exhibitors } from './exhibitors';
import { floorPlan } from './floorPlan';
import { packErrors } from './packErrors';
import { packImport } from './packImport';
import { permissions } from './permissions';
import { photos } from './photos';
import { planImport } from './planImport';
import { recovery } from './recovery';
import { report } from './report';
import { showHome } from './showHome';
import { shows } from './shows';
import { templates } from './templates';
import { visit } from './visit';
import { visitCompany } from './visitCompany';
import { visitReview } from './visitReview';
import { visits } from './visits';

export const ko = {
  activeVisit,
  clips,
  common,
  exhibitors,
  floorPlan,
  packErrors,
  packImport,
  permissions,
  photos,
  planImport,
  recovery,
  report,
  showHome,
  shows,
  templates,
  visit,
  visitCompany,
  visitReview,
  visits,
};
