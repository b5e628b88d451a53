import { generateId } from '../../src/database/generateId';
import type { ReportSource } from '../../src/domain/report/tripReport';
import type { TermValue } from '../../src/domain/terms/term';
import { getDefaultUnit } from '../../src/domain/terms/termUnits';
import type { Term } from '../../src/domain/terms/visitTerm';
import type { Visit } from '../../src/domain/visit/visit';
import type { VisitRecord } from '../../src/domain/visit/visitRecord';
import { buildExhibitor, buildShow, buildVisit } from './entities';

/** A confirmed unit price in CNY by default. `max` defaults to `min`. */
export function buildTerm(value: Partial<TermValue>, overrides: Partial<Term> = {}): Term {
  const { kind = 'unitPrice', min = null } = value;
  return {
    id: generateId(),
    visitId: 'visit',
    value: { kind, min, max: min, unit: getDefaultUnit(kind, 'CNY'), code: null, ...value },
    product: '',
    evidence: null,
    sourceKey: null,
    isConfirmed: true,
    isEdited: false,
    sortIndex: 0,
    ...overrides,
  };
}

/** A finished visit to a new exhibitor by default. `exhibitor: null` gives a quick visit. */
export function buildVisitRecord({
  visit: visitFields,
  exhibitor = buildExhibitor(),
  terms = [],
  ...overrides
}: Partial<Omit<VisitRecord, 'visit'>> & { visit?: Partial<Visit> } = {}): VisitRecord {
  const visit = buildVisit({
    status: 'finished',
    exhibitorId: exhibitor?.id ?? null,
    ...visitFields,
  });
  return {
    visit,
    exhibitor,
    clips: [],
    turns: [],
    photos: [],
    followUps: [],
    contacts: [],
    terms: terms.map((term) => ({ ...term, visitId: visit.id })),
    ...overrides,
  };
}

export function buildReportSource(overrides: Partial<ReportSource> = {}): ReportSource {
  return {
    show: buildShow(),
    author: { authorName: '', department: '' },
    records: [],
    targets: [],
    ...overrides,
  };
}
