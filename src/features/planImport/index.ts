export { PlanImportSheet } from './PlanImportSheet';
export { useAddPlan } from './useAddPlan';
