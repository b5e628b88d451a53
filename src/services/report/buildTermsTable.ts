import type { TFunction } from 'i18next';

import type { ReportBlock } from '../../domain/report/reportDocument';
import { splitQuoteClause } from '../../domain/terms/termQuote';
import { sortTermsByKind, type Term } from '../../domain/terms/visitTerm';
import { formatTermConditions, formatTermValue, joinDetails } from '../../i18n';

export function buildTermsTable(terms: readonly Term[], t: TFunction): ReportBlock {
  return {
    type: 'table',
    header: [
      t('terms.form.kind'),
      t('terms.form.value'),
      t('terms.originalWords'),
      t('terms.status'),
    ],
    rows: sortTermsByKind(terms).map(({ value, product, evidence, isConfirmed }) => [
      joinDetails([t(`terms.kinds.${value.kind}`), product]),
      joinDetails([formatTermValue(t, value), formatTermConditions(t, value)]),
      evidence ? splitQuoteClause(evidence).join('') : '',
      t(isConfirmed ? 'terms.confirmed' : 'terms.unconfirmed'),
    ]),
  };
}
