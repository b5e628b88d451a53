import type { TFunction } from 'i18next';

import type { ReportBlock } from '../../domain/report/reportDocument';
import { splitQuoteClause } from '../../domain/terms/termQuote';
import { sortTermsByKind, type Term } from '../../domain/terms/visitTerm';
import { formatTermConditions, formatTermValue, joinDetails } from '../../i18n';
import { buildTable } from './buildBlocks';

export function buildTermsTable(terms: readonly Term[], t: TFunction): ReportBlock[] {
  return buildTable(sortTermsByKind(terms), [
    [
      t('terms.form.kind'),
      22,
      ({ value, product }) => joinDetails([t(`terms.kinds.${value.kind}`), product]),
    ],
    [
      t('terms.form.value'),
      31,
      ({ value }) => joinDetails([formatTermValue(t, value), formatTermConditions(t, value)]),
    ],
    [
      t('terms.originalWords'),
      32,
      ({ evidence }) => (evidence ? splitQuoteClause(evidence).join('') : ''),
    ],
    [
      t('terms.status'),
      15,
      ({ isConfirmed }) => t(isConfirmed ? 'terms.confirmed' : 'terms.unconfirmed'),
    ],
  ]);
}
