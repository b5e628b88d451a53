import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import type { RestoreSummary } from '../../domain/backup/backup';
import type { AppRoute } from '../../routes';
import { BottomBar, Button, EmptyState, ScrollScreen } from '../../ui';

interface RestoreResultProps extends Pick<RestoreSummary, 'shows'> {
  outcome: 'done' | 'nothingNew';
}

export function RestoreResult({ outcome, shows }: RestoreResultProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const singleShow = shows.length === 1 ? shows[0] : undefined;

  function openShows() {
    const routes: AppRoute[] = [{ name: 'Shows' }];
    if (singleShow) routes.push({ name: 'ShowHome', params: { showId: singleShow.id } });
    navigation.reset({ index: routes.length - 1, routes });
  }

  const footer = (
    <BottomBar variant="plain">
      <Button
        label={t(`backup.restore.${singleShow ? 'openShow' : 'openShows'}`)}
        onPress={openShows}
      />
    </BottomBar>
  );

  return (
    <ScrollScreen footer={footer}>
      <EmptyState
        icon={Check}
        title={t(`backup.restore.${outcome}.title`)}
        message={t(`backup.restore.${outcome}.message`)}
      />
    </ScrollScreen>
  );
}
