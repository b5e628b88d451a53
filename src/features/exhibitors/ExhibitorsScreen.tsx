import Plus from 'lucide-react-native/icons/plus';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../routes';
import { IconButton } from '../../ui';
import { ExhibitorSearch } from './ExhibitorSearch';

export function ExhibitorsScreen({ navigation, route }: ScreenProps<'Exhibitors'>) {
  const { showId, isSearchFocused } = route.params;
  const { t } = useTranslation();

  useLayoutEffect(() => {
    navigation.setOptions({
      title: t('exhibitors.title'),
      headerRight: () => (
        <IconButton
          icon={Plus}
          label={t('exhibitors.add')}
          onPress={() => navigation.navigate('ExhibitorForm', { showId })}
        />
      ),
    });
  }, [navigation, t, showId]);

  return <ExhibitorSearch showId={showId} isSearchFocused={isSearchFocused} />;
}
