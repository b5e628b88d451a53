import { BATTERIES_TEMPLATE } from './industries/batteries';
import { CONNECTORS_TEMPLATE } from './industries/connectors';
import { GENERAL_TEMPLATE } from './industries/general';
import { MACHINING_TEMPLATE } from './industries/machining';
import { MOTORS_TEMPLATE } from './industries/motors';
import { MOULDING_TEMPLATE } from './industries/moulding';
import { PCBS_TEMPLATE } from './industries/pcbs';
import { ROBOTS_TEMPLATE } from './industries/robots';
import { SEMICONDUCTORS_TEMPLATE } from './industries/semiconductors';
import { SENSORS_TEMPLATE } from './industries/sensors';
import { INDUSTRIES, type Industry, type Template } from './template';

const TEMPLATES_BY_INDUSTRY: Readonly<Record<Industry, Template>> = {
  robots: ROBOTS_TEMPLATE,
  motors: MOTORS_TEMPLATE,
  connectors: CONNECTORS_TEMPLATE,
  pcbs: PCBS_TEMPLATE,
  sensors: SENSORS_TEMPLATE,
  batteries: BATTERIES_TEMPLATE,
  machining: MACHINING_TEMPLATE,
  moulding: MOULDING_TEMPLATE,
  semiconductors: SEMICONDUCTORS_TEMPLATE,
  general: GENERAL_TEMPLATE,
};

export function getBuiltInTemplate(industry: Industry): Template {
  return TEMPLATES_BY_INDUSTRY[industry];
}

/** In picker order. The wording is model-written and has had no native-speaker review. */
export const BUILT_IN_TEMPLATES: readonly Template[] = INDUSTRIES.map(getBuiltInTemplate);
