import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import type { Language } from '../../domain/language/language';
import { BottomBar, Button } from '../../ui';
import { ActiveVisitBar } from '../activeVisit';

export function AddPhraseBar({
  targetLanguage,
  text,
}: {
  targetLanguage: Language;
  text?: string;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <BottomBar>
      <ActiveVisitBar isEmbedded />
      <Button
        icon={Plus}
        label={t('phrases.add')}
        onPress={() => navigation.navigate('PhraseForm', { targetLanguage, text })}
      />
    </BottomBar>
  );
}
