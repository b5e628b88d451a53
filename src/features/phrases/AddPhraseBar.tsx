import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { observeActiveVisitSummary } from '../../database/activeVisitSummary';
import type { Language } from '../../domain/language/language';
import { useQuery } from '../../hooks';
import { BottomBar, Button } from '../../ui';
import { ActiveVisitBar } from '../activeVisit';

interface AddPhraseBarProps {
  targetLanguage: Language;
  text?: string;
}

export function AddPhraseBar({ targetLanguage, text }: AddPhraseBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activeVisit = useQuery(observeActiveVisitSummary);
  return (
    <BottomBar>
      <Button
        variant={activeVisit ? 'secondary' : 'primary'}
        icon={Plus}
        label={t('phrases.add')}
        onPress={() => navigation.navigate('PhraseForm', { targetLanguage, text })}
      />
      <ActiveVisitBar isEmbedded />
    </BottomBar>
  );
}
