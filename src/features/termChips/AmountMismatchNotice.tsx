import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '../../domain/language/language';
import { hasAmountMismatch } from '../../domain/terms/compareAmounts';
import { Badge } from '../../ui';

interface AmountMismatchNoticeProps {
  original: string;
  sourceLanguage: Language;
  translation: string;
  targetLanguage: Language;
}

/** Renders nothing unless the amounts in `translation` differ from those in `original`. */
export function AmountMismatchNotice({
  original,
  sourceLanguage,
  translation,
  targetLanguage,
}: AmountMismatchNoticeProps) {
  const { t } = useTranslation();
  const hasMismatch = useMemo(
    () =>
      translation !== '' &&
      hasAmountMismatch({ original, sourceLanguage, translation, targetLanguage }),
    [original, sourceLanguage, translation, targetLanguage],
  );
  if (!hasMismatch) return null;
  return <Badge tone="warning" icon={TriangleAlert} label={t('terms.amountMismatch')} />;
}
